from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.operations import AddIndexConcurrently, RemoveIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    # Concurrent index operations block no write, and cannot run in a transaction.
    atomic = False

    dependencies = [("feed", "0001_initial")]

    operations = [
        AddIndexConcurrently(
            model_name="post",
            index=GinIndex(
                models.F("search_keys"),
                models.Func(
                    models.F("id") / 4000,
                    output_field=ArrayField(models.BigIntegerField()),
                    template="ARRAY[%(expressions)s]",
                ),
                fastupdate=False,
                name="post_search",
            ),
        ),
        RemoveIndexConcurrently(model_name="post", name="post_search_keys"),
    ]
