"""The development entry point: `python -m dev`."""

from gevent import monkey

# Patching must precede every import that uses sockets, threads or TLS.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
