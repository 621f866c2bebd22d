#!/usr/bin/env python
"""Django's command line. Production sets DJANGO_SETTINGS_MODULE=config.settings.production."""

import os
import sys

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    execute_from_command_line(sys.argv)
