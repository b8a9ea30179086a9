from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, status
from fastapi.responses import StreamingResponse

from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.errors import ApiError, ErrorCode
from pasapas.exports import service
from pasapas.exports.models import ArchiveStatus
from pasapas.exports.schemas import ArchiveResponse, CreateArchiveRequest, DossierExportResponse
from pasapas.jobs.queue import Job, enqueue_job

router = APIRouter(tags=["exports"])


@router.get("/export")
async def export_dossier(session: DatabaseSession, user: CurrentUser, now: CurrentTime) -> DossierExportResponse:
    return await service.export_dossier(session, user, now)


@router.post("/archives", status_code=status.HTTP_202_ACCEPTED)
async def create_archive(
    body: CreateArchiveRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> ArchiveResponse:
    """`archive_changed` announces the end of the build. A new archive replaces the user's earlier one."""
    archive = await service.create_archive(session, user, body.id, now)
    await session.commit()
    background_tasks.add_task(enqueue_job, resources.celery, Job.BUILD_PENDING_ARCHIVES)
    return ArchiveResponse.model_validate(archive)


@router.get("/archives/{archive_id}")
async def get_archive(
    archive_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> ArchiveResponse:
    return ArchiveResponse.model_validate(await service.get_archive(session, user, archive_id, now))


@router.get(
    "/archives/{archive_id}/content",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def get_archive_content(
    archive_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime, resources: AppResources
) -> StreamingResponse:
    archive = await service.get_archive(session, user, archive_id, now)
    if archive.status is not ArchiveStatus.READY:
        raise ApiError(ErrorCode.ARCHIVE_NOT_READY, f"archive {archive_id} has status {archive.status}")
    return StreamingResponse(
        resources.storage.read_chunks(archive.storage_path),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="pas-a-pas.zip"'},
    )
