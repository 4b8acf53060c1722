from app.services.files import attachment_files, stickers
from app.workers.periodic import register_periodic_task


@register_periodic_task(interval_seconds=10 * 60)
def delete_unlinked_attachments() -> None:
    attachment_files.delete_unlinked_attachments()


@register_periodic_task(interval_seconds=10 * 60)
def delete_interrupted_stickers() -> None:
    stickers.delete_interrupted_stickers()
