from http import HTTPStatus

from django.core.signing import BadSignature
from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils import timezone
from django.utils.translation import gettext_lazy
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import User
from api.schema import describe_errors
from exports.datasets import DATASETS
from exports.links import build_download_path, parse_download_token
from exports.serializers import ExportLinkSerializer, ExportRequestSerializer
from pages.rendering import render_page

EXPIRED_LINK_NOTICE = {
    "title": gettext_lazy("This link has expired"),
    "description": gettext_lazy(
        "To keep your log private, an export link works only for a few minutes. "
        "Export again from Fukuro’s Settings."
    ),
}


class ExportView(APIView):
    @extend_schema(
        operation_id="createExport",
        request=ExportRequestSerializer,
        responses={201: ExportLinkSerializer, **describe_errors(400, 401)},
    )
    def post(self, request: Request) -> Response:
        """Create a signed link that downloads a dataset as CSV for the next 10 minutes."""
        body = ExportRequestSerializer.parse(request.data)
        path = build_download_path(
            user=get_request_user(request), dataset_name=body["dataset"], now=timezone.now()
        )
        return Response({"url": request.build_absolute_uri(path)}, status=HTTPStatus.CREATED)


@require_safe
@never_cache
def download_export(request: HttpRequest) -> HttpResponseBase:
    try:
        link = parse_download_token(request.GET.get("token", ""))
    except BadSignature:
        return _render_expired_page(request, language=None)
    if link.is_expired(now=timezone.now()) or not User.objects.filter(id=link.user_id).exists():
        return _render_expired_page(request, language=link.language)

    return StreamingHttpResponse(
        DATASETS[link.dataset_name].stream_csv(user_id=link.user_id, language=link.language),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": f'attachment; filename="fukuro-{link.dataset_name}.csv"'},
    )


def _render_expired_page(request: HttpRequest, *, language: str | None) -> HttpResponse:
    return render_page(
        request,
        "pages/notice.html",
        context=EXPIRED_LINK_NOTICE,
        language=language,
        status=HTTPStatus.GONE,
    )
