wsgi_app = "fanoos.main:app"
# A WebSocket would occupy a sync worker for as long as it stays open.
worker_class = "gevent"
accesslog = "-"
