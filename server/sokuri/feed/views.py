from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.core.validation import validate_input
from sokuri.feed.blocks import block_author, list_blocked_authors, unblock_author
from sokuri.feed.likes import select_visible_likes, set_like
from sokuri.feed.posts import list_feed, list_liked_posts, list_reviews
from sokuri.feed.serializers import (
    AuthorPageSerializer,
    FeedQuerySerializer,
    LikedPostCountSerializer,
    LikeStateSerializer,
    PageQuerySerializer,
    PostPageSerializer,
    SharedRecipeSerializer,
)
from sokuri.feed.shared_recipes import get_shared_recipe, save_shared_recipe
from sokuri.recipes.serializers import RecipeSerializer


def get_cursor(request: Request) -> int:
    return int(validate_input(PageQuerySerializer, request.query_params)["cursor"])


class FeedView(APIView):
    @extend_schema(operation_id="list_feed", parameters=[FeedQuerySerializer], responses=PostPageSerializer)
    def get(self, request: Request) -> Response:
        values = validate_input(FeedQuerySerializer, request.query_params)
        page = list_feed(get_user(request), query=values["q"], cursor=values["cursor"])
        return Response(PostPageSerializer(page).data)


class ReviewListView(APIView):
    @extend_schema(operation_id="list_reviews", parameters=[PageQuerySerializer], responses=PostPageSerializer)
    def get(self, request: Request, recipe_id: UUID) -> Response:
        page = list_reviews(get_user(request), recipe_id=recipe_id, cursor=get_cursor(request))
        return Response(PostPageSerializer(page).data)


class LikeView(APIView):
    @extend_schema(operation_id="like_entry", request=None, responses=LikeStateSerializer)
    def post(self, request: Request, entry_id: UUID) -> Response:
        return Response(LikeStateSerializer(set_like(get_user(request), entry_id, is_liked=True)).data)

    @extend_schema(operation_id="unlike_entry", responses={200: LikeStateSerializer})
    def delete(self, request: Request, entry_id: UUID) -> Response:
        return Response(LikeStateSerializer(set_like(get_user(request), entry_id, is_liked=False)).data)


class LikedPostListView(APIView):
    @extend_schema(operation_id="list_liked_posts", parameters=[PageQuerySerializer], responses=PostPageSerializer)
    def get(self, request: Request) -> Response:
        return Response(PostPageSerializer(list_liked_posts(get_user(request), cursor=get_cursor(request))).data)


class LikedPostCountView(APIView):
    @extend_schema(operation_id="count_liked_posts", responses=LikedPostCountSerializer)
    def get(self, request: Request) -> Response:
        return Response({"count": select_visible_likes(get_user(request)).count()})


class SharedRecipeView(APIView):
    @extend_schema(operation_id="get_shared_recipe", responses=SharedRecipeSerializer)
    def get(self, request: Request, entry_id: UUID) -> Response:
        return Response(SharedRecipeSerializer(get_shared_recipe(get_user(request), entry_id)).data)


class SharedRecipeCopyView(APIView):
    @extend_schema(operation_id="save_shared_recipe", request=None, responses=RecipeSerializer)
    def post(self, request: Request, entry_id: UUID) -> Response:
        return Response(RecipeSerializer(save_shared_recipe(get_user(request), entry_id)).data)


class BlockListView(APIView):
    @extend_schema(
        operation_id="list_blocked_authors", parameters=[PageQuerySerializer], responses=AuthorPageSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(AuthorPageSerializer(list_blocked_authors(get_user(request), cursor=get_cursor(request))).data)


class BlockView(APIView):
    @extend_schema(operation_id="block_author", request=None, responses={204: None})
    def put(self, request: Request, author_id: UUID) -> Response:
        block_author(get_user(request), author_id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="unblock_author", responses={204: None})
    def delete(self, request: Request, author_id: UUID) -> Response:
        unblock_author(get_user(request), author_id)
        return Response(status=HTTPStatus.NO_CONTENT)
