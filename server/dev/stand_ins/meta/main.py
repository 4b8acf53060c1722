from fastapi import FastAPI

from dev.stand_ins.meta import control, login, media, nodes, page, sends, templates
from dev.stand_ins.meta.errors import SimulatedGraphError, render_graph_error


def create_simulator() -> FastAPI:
    app = FastAPI(openapi_url=None, exception_handlers={SimulatedGraphError: render_graph_error})
    # nodes is last, because its /{node_id} route matches any name.
    for module in (control, page, login, media, sends, templates, nodes):
        app.include_router(module.router)
    return app
