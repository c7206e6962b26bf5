from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_in_parallel(*functions):
    """Start every function at once, each on its own connection, and return their results."""
    barrier = Barrier(len(functions), timeout=30)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))
