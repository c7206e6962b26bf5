import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import re_path


def create_application() -> ProtocolTypeRouter:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
    os.environ.setdefault("DATABASE_POOL_ENABLED", "true")
    django_application = get_asgi_application()

    # These need the settings and models that `get_asgi_application` loads.
    from api.body_limit import BodyLimitMiddleware
    from sync.live import LiveConsumer

    # Typed as Any because the stubs of `re_path` accept only HTTP views.
    consumers: dict[str, Any] = {"^live$": LiveConsumer.as_asgi(), "": WebsocketDenier.as_asgi()}
    socket_routes: list[Any] = [re_path(route, consumer) for route, consumer in consumers.items()]
    return ProtocolTypeRouter(
        {"http": BodyLimitMiddleware(django_application), "websocket": URLRouter(socket_routes)}
    )


application = create_application()
