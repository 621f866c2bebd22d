"""Queries that the ORM compiles once, for the requests that every phone repeats.

Building and compiling a queryset costs more CPU time than PostgreSQL needs to run it. Use a plain queryset elsewhere.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import connection
from django.db.models import Expression, Lookup, Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


class Parameter(Expression):
    """A value that each call of a CompiledQuery supplies, as the keyword argument `name`."""

    def __init__(self, name: str) -> None:
        super().__init__()
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


class IsAnyOf(Lookup):
    """The `in` lookup for a Parameter that holds a list: `filter(IsAnyOf(F("id"), Parameter("ids")))`."""

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        lhs_sql, lhs_parameters = compiler.compile(self.lhs)
        rhs_sql, rhs_parameters = compiler.compile(self.rhs)
        return f"{lhs_sql} = ANY({rhs_sql})", (*lhs_parameters, *rhs_parameters)


class CompiledQuery(Generic[ModelT]):
    """A queryset with Parameters. Their values go to psycopg as bound parameters, without a field's conversion."""

    def __init__(self, queryset: QuerySet[ModelT, Any]) -> None:
        self.queryset = queryset

    def fetch_models(self, **values: Any) -> list[ModelT]:
        return list(self.queryset.model._default_manager.raw(*self.bind_values(values)))

    def fetch_rows(self, **values: Any) -> list[dict[str, Any]]:
        """Return the rows of a `values()` queryset."""
        with connection.cursor() as cursor:
            cursor.execute(*self.bind_values(values))
            column_names = [column.name for column in cursor.description]
            return [dict(zip(column_names, row, strict=True)) for row in cursor.fetchall()]

    def fetch_column(self, **values: Any) -> list[Any]:
        """Return the first column of each row."""
        with connection.cursor() as cursor:
            cursor.execute(*self.bind_values(values))
            return [row[0] for row in cursor.fetchall()]

    def bind_values(self, values: dict[str, Any]) -> tuple[str, list[Any]]:
        sql, parameters = self.statement
        return sql, [values[item.name] if isinstance(item, Parameter) else item for item in parameters]

    @cached_property
    def statement(self) -> tuple[str, tuple[Any, ...]]:
        return self.queryset.query.sql_with_params()
