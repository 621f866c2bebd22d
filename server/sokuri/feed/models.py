from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from sokuri.diary.models import DiaryEntry

# The search index groups posts into segments of consecutive ids. GIN indexes only arrays, hence the one-item array.
SEGMENT_SIZE = 4000
SEGMENT_KEYS = models.Func(
    models.F("id") / SEGMENT_SIZE, template="ARRAY[%(expressions)s]", output_field=ArrayField(models.BigIntegerField())
)


class Post(models.Model):
    """The feed's index row for an entry, created on its first publication. `id` is therefore the publication order."""

    entry = models.OneToOneField(DiaryEntry, on_delete=models.CASCADE, related_name="post")
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="posts")
    published_at = models.DateTimeField(default=timezone.now)
    # False while the entry is private or hidden. The row stays, so that the post keeps its position and likes.
    is_listed = models.BooleanField()
    search_text = models.TextField()
    search_keys = ArrayField(models.IntegerField())

    class Meta:
        # Without fastupdate there is no pending list, which every search would have to scan.
        indexes = [GinIndex(models.F("search_keys"), SEGMENT_KEYS, name="post_search", fastupdate=False)]


class Like(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    post = models.ForeignKey(Post, on_delete=models.CASCADE)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "post"], name="like_user_post")]


class Block(models.Model):
    """`user` sees no post of `author`."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False, related_name="blocks")
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="received_blocks")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "author"], name="block_user_author")]
