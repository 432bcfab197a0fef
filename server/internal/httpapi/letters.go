package httpapi

import (
	"bytes"
	"context"

	"github.com/gofiber/fiber/v2"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/letter"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notice"
)

// letterPDFResponse replaces the generated response, which copies the whole body into Fiber's buffer.
type letterPDFResponse []byte

func (content letterPDFResponse) VisitGetLetterPdfResponse(c *fiber.Ctx) error {
	return c.Type("pdf").SendStream(bytes.NewReader(content), len(content))
}

func convertLetter(stored letter.Letter, language locale.Language) Letter {
	return Letter{
		ID: stored.ID, CaseNumber: stored.CaseNumber, Program: Program(stored.Program),
		Title:      notice.GetTitle(stored.FormNumber, stored.Title, language),
		NoticeType: NoticeType(notice.GetType(stored.FormNumber)), RequestID: omitZero(stored.RequestID),
		SentAt: calendar.GetDate(stored.SentAt), Read: stored.IsRead,
	}
}

func (h handlers) ListLetters(ctx context.Context, request ListLettersRequestObject) (ListLettersResponseObject, error) {
	principal := getPrincipal(ctx)
	list, err := h.Letters.ListLetters(ctx, principal, getValue(request.Params.CaseNumber), request.Params.Cursor)
	items := mapSlice(list.Items, func(stored letter.Letter) Letter { return convertLetter(stored, principal.Language) })
	return ListLetters200JSONResponse{Items: items, NextCursor: list.NextCursor, Stale: list.IsStale, SyncedAt: list.SyncedAt}, err
}

func (h handlers) GetLetter(ctx context.Context, request GetLetterRequestObject) (GetLetterResponseObject, error) {
	principal := getPrincipal(ctx)
	stored, err := h.Letters.GetLetter(ctx, principal, request.ID)
	return GetLetter200JSONResponse(convertLetter(stored, principal.Language)), err
}

func (h handlers) GetLetterPdf(ctx context.Context, request GetLetterPdfRequestObject) (GetLetterPdfResponseObject, error) {
	content, err := h.Letters.GetPDF(ctx, getPrincipal(ctx), request.ID)
	return letterPDFResponse(content), err
}

func (h handlers) MarkLetterRead(ctx context.Context, request MarkLetterReadRequestObject) (MarkLetterReadResponseObject, error) {
	return MarkLetterRead204Response{}, h.Letters.MarkRead(ctx, getPrincipal(ctx), request.ID)
}
