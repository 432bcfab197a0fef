package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/task"
)

func convertTask(source task.Task) Task {
	link := source.Link
	converted := Task{
		ID: source.ID, Type: TaskType(source.Type), DueDate: source.DueDate, State: TaskState(source.State),
		CaseNumber: link.CaseNumber, Role: Role(link.Role), Program: Program(link.Case.Program), HolderName: link.Case.GetHolderName(),
	}
	if request := source.Request; request != nil {
		converted.RequestID, converted.DocType, converted.UploadID = &request.ID, new(DocType(request.DocType)), request.UploadID
	}
	if interview := source.Interview; interview != nil {
		converted.InterviewAt, converted.InterviewPhone = &interview.StartsAt, omitZero(interview.Phone)
	}
	return converted
}

func (h handlers) ListTasks(ctx context.Context, _ ListTasksRequestObject) (ListTasksResponseObject, error) {
	list, err := h.Tasks.ListTasks(ctx, getPrincipal(ctx).UserID)
	return ListTasks200JSONResponse{Items: mapSlice(list.Tasks, convertTask), Stale: list.IsStale, SyncedAt: list.SyncedAt}, err
}
