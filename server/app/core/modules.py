from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    """Import every direct submodule of package_name, in alphabetical order."""
    package = import_module(package_name)
    return [import_module(module.name) for module in iter_modules(package.__path__, f"{package_name}.")]
