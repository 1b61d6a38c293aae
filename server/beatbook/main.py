"""Builds the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from beatbook.attendance.router import router as attendance_router
from beatbook.attention.router import router as attention_router
from beatbook.auth.dependencies import get_caller
from beatbook.auth.router import public_router as public_auth_router
from beatbook.auth.router import router as auth_router
from beatbook.catalogue.router import router as catalogue_router
from beatbook.coaching.router import router as coaching_router
from beatbook.competitors.router import router as competitors_router
from beatbook.customers.router import router as customers_router
from beatbook.errors import ErrorResponse, register_error_handler
from beatbook.exports.router import router as exports_router
from beatbook.feedback.router import router as feedback_router
from beatbook.health.router import router as health_router
from beatbook.imports.router import router as imports_router
from beatbook.jobs import schedule_jobs
from beatbook.leave.router import router as leave_router
from beatbook.media.router import router as media_router
from beatbook.middleware import ApiMiddleware
from beatbook.orders.router import router as orders_router
from beatbook.performance.router import router as performance_router
from beatbook.plans.router import router as plans_router
from beatbook.price_lists.router import router as price_lists_router
from beatbook.promotions.router import router as promotions_router
from beatbook.reports.router import router as reports_router
from beatbook.summary.router import router as summary_router
from beatbook.sync.router import router as sync_router
from beatbook.targets.router import router as targets_router
from beatbook.team.router import router as team_router
from beatbook.team.router import socket_router as team_socket_router
from beatbook.tracking.ping_pool import create_ping_pool
from beatbook.tracking.router import ping_router
from beatbook.tracking.router import router as tracking_router
from beatbook.users.router import router as users_router
from beatbook.visits.router import router as visits_router

AUTHENTICATED_ROUTERS = (
    attendance_router,
    attention_router,
    auth_router,
    catalogue_router,
    coaching_router,
    competitors_router,
    customers_router,
    exports_router,
    feedback_router,
    imports_router,
    leave_router,
    media_router,
    orders_router,
    performance_router,
    plans_router,
    price_lists_router,
    promotions_router,
    reports_router,
    summary_router,
    sync_router,
    targets_router,
    team_router,
    tracking_router,
    users_router,
    visits_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise every full garbage collection scans the imported modules and pauses all requests.
    gc.freeze()
    async with create_ping_pool() as app.state.ping_pool:
        with schedule_jobs():
            yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Beatbook API",
        version=version("beatbook"),
        lifespan=run_lifespan,
        # The interactive documentation pages load scripts from a third-party host.
        docs=None,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request failed; retry it."},
        },
    )
    register_error_handler(app)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    app.add_middleware(ApiMiddleware)

    # Routes are matched in order, so the most frequent one comes first.
    app.include_router(ping_router)
    app.include_router(health_router)
    app.include_router(public_auth_router)
    app.include_router(team_socket_router)
    authenticated_router = APIRouter(dependencies=[Depends(get_caller)])
    for router in AUTHENTICATED_ROUTERS:
        authenticated_router.include_router(router)
    app.include_router(authenticated_router)
    return app
