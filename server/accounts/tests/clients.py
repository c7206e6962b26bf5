from rest_framework.test import APIClient


def create_api_client(user):
    return APIClient(headers={"Authorization": f"Bearer {user.auth_token.key}"})
