from fastapi import APIRouter, BackgroundTasks, Response, status

from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.jobs.queue import Job, enqueue_job
from pasapas.users import deletion
from pasapas.users.schemas import DeletionRequest, UpdateUserRequest, UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_current_user(
    body: UpdateUserRequest, session: DatabaseSession, user: CurrentUser, publish_event: PublishEvent
) -> UserResponse:
    user.language = body.language
    await session.commit()
    publish_event(EventType.USER_CHANGED)
    return UserResponse.model_validate(user)


@router.post("/me/deletion", status_code=status.HTTP_202_ACCEPTED, response_class=Response)
async def request_deletion(
    _body: DeletionRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    await deletion.request_deletion(session, user, now)
    await session.commit()
    publish_event(EventType.USER_CHANGED)
    background_tasks.add_task(enqueue_job, resources.celery, Job.SEND_QUEUED_MAIL)
    background_tasks.add_task(enqueue_job, resources.celery, Job.PURGE_DELETED_USERS)
