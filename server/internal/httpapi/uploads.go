package httpapi

import (
	"bytes"
	"context"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/upload"
)

// uploadPageResponse replaces the generated response, which copies the whole body into Fiber's buffer.
type uploadPageResponse []byte

func (page uploadPageResponse) VisitGetUploadPageResponse(c *fiber.Ctx) error {
	return c.Type("jpg").SendStream(bytes.NewReader(page), len(page))
}

// convertOptionalToUTC makes a time encode the same whether it came from the request or from PostgreSQL.
func convertOptionalToUTC(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.UTC())
}

func convertUpload(stored *upload.Upload, readerID uuid.UUID) Upload {
	converted := Upload{
		ID: stored.ID, CaseNumber: stored.CaseNumber, DocType: DocType(stored.DocType), PageCount: stored.PageCount,
		Channel: UploadChannel(stored.Channel), Status: UploadStatus(stored.Status), IsSender: stored.IsSentBy(readerID),
		RequestID: omitZero(stored.RequestID), CreatedAt: stored.CreatedAt.UTC(), ReceivedAt: convertOptionalToUTC(stored.ReceivedAt),
	}
	if converted.IsSender {
		converted.ConfirmationNo, converted.BlobKeys = &stored.ConfirmationNo, new(stored.ListBlobKeys())
		converted.FailureCode, converted.SavedAt = omitZero(FailureCode(stored.FailureCode)), convertOptionalToUTC(stored.SavedAt)
	}
	return converted
}

// CreateUpload ignores request.Body, which receiveUpload has already read.
func (h handlers) CreateUpload(ctx context.Context, request CreateUploadRequestObject) (CreateUploadResponseObject, error) {
	principal := getPrincipal(ctx)
	stored, err := h.Uploads.CreateUpload(ctx, principal, request.Params.IdempotencyKey, ctx.Value(uploadFormKey{}).(upload.Form))
	if err != nil {
		return nil, err
	}
	return CreateUpload201JSONResponse(convertUpload(stored, principal.UserID)), nil
}

func (h handlers) ListUploads(ctx context.Context, request ListUploadsRequestObject) (ListUploadsResponseObject, error) {
	userID := getPrincipal(ctx).UserID
	page, err := h.Uploads.ListVisible(ctx, userID, request.Params.CaseNumber, request.Params.Cursor)
	items := mapSlice(page.Items, func(stored *upload.Upload) Upload { return convertUpload(stored, userID) })
	return ListUploads200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h handlers) GetUpload(ctx context.Context, request GetUploadRequestObject) (GetUploadResponseObject, error) {
	userID := getPrincipal(ctx).UserID
	stored, err := h.Uploads.GetVisible(ctx, userID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetUpload200JSONResponse(convertUpload(stored, userID)), nil
}

func (h handlers) GetUploadPage(ctx context.Context, request GetUploadPageRequestObject) (GetUploadPageResponseObject, error) {
	page, err := h.Uploads.ReadPage(ctx, getPrincipal(ctx).UserID, request.ID, request.PageNumber)
	return uploadPageResponse(page), err
}

func (h handlers) GetUploadReceipt(ctx context.Context, request GetUploadReceiptRequestObject) (GetUploadReceiptResponseObject, error) {
	pdf, err := h.Uploads.RenderReceipt(ctx, getPrincipal(ctx), request.ID)
	return GetUploadReceipt200ApplicationPdfResponse{Body: bytes.NewReader(pdf)}, err
}

func (h handlers) ResendUpload(ctx context.Context, request ResendUploadRequestObject) (ResendUploadResponseObject, error) {
	userID := getPrincipal(ctx).UserID
	stored, err := h.Uploads.ResendUpload(ctx, userID, request.ID, request.Body.CaseNumber)
	if err != nil {
		return nil, err
	}
	return ResendUpload200JSONResponse(convertUpload(stored, userID)), nil
}
