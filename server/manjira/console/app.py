from fastapi import FastAPI


def create_console() -> FastAPI:
    return FastAPI(openapi_url=None)
