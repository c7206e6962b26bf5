from django.urls import path

from pages.views import open_app, serve_image

urlpatterns = [
    path("images/<slug:name>.png", serve_image, name="image"),
    path("open", open_app, name="open-app"),
]
