"""The child process of conversion.py. It starts for every file, so nothing that it imports may import the models.

Usage: python -m app.services.media.converter OPERATION INPUT_PATH OUTPUT_DIRECTORY [ARGUMENT...]

The files of the result are written to OUTPUT_DIRECTORY, each named after its field. The other fields, or the error,
are printed as JSON.
"""

import json
import pkgutil
import shutil
import sys
from pathlib import Path
from typing import Any

from app.core.errors import ApiError


def write_result(result: object, output_directory: Path) -> dict[str, Any]:
    """Write the fields of result that are files, and return the others."""
    fields = {}
    for name, value in vars(result).items():
        if hasattr(value, "read"):
            value.seek(0)
            with (output_directory / name).open("wb") as output:
                shutil.copyfileobj(value, output)
        else:
            fields[name] = value
    return fields


def run_operation(operation: str, input_path: str, output_directory: str, *arguments: str) -> dict[str, Any]:
    with Path(input_path).open("rb") as file:
        try:
            result = pkgutil.resolve_name(operation)(file, *arguments)
        except ApiError as error:
            return {"error": {"code": error.code, "message": error.message}}
        return {"fields": write_result(result, Path(output_directory))}


if __name__ == "__main__":
    json.dump(run_operation(*sys.argv[1:]), sys.stdout)
