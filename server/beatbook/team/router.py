from fastapi import APIRouter

router = APIRouter(tags=["team"])
# Outside the authenticated parent router: a socket authenticates with `authenticate_token`.
socket_router = APIRouter()
