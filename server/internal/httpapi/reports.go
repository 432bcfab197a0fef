package httpapi

import (
	"bytes"
	"context"

	"bluebonnetbenefits.org/server/internal/report"
)

func (h handlers) convertReport(ctx context.Context, stored *report.ChangeReport) (ChangeReport, error) {
	converted := ChangeReport{
		ID: stored.ID, CaseNumber: stored.CaseNumber, Category: ReportCategory(stored.Category), Status: ReportStatus(stored.Status),
		IsSender: stored.IsSentBy(getPrincipal(ctx).UserID), SubmittedAt: stored.SubmittedAt.UTC(),
		ReceivedAt: convertOptionalToUTC(stored.ReceivedAt), ProcessedAt: convertOptionalToUTC(stored.ProcessedAt),
	}
	if !converted.IsSender {
		return converted, nil
	}
	payload, err := h.Reports.DecryptPayload(stored)
	converted.Payload, converted.ConfirmationNo = &payload, &stored.ConfirmationNo
	converted.FailureCode, converted.SavedAt = omitZero(FailureCode(stored.FailureCode)), convertOptionalToUTC(stored.SavedAt)
	return converted, err
}

func (h handlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	body := request.Body
	form := report.Form{CaseNumber: body.CaseNumber, Category: string(body.Category), Payload: body.Payload, SavedAt: body.SavedAt}
	stored, err := h.Reports.CreateReport(ctx, getPrincipal(ctx), request.Params.IdempotencyKey, form)
	if err != nil {
		return nil, err
	}
	converted, err := h.convertReport(ctx, stored)
	return CreateReport201JSONResponse(converted), err
}

func (h handlers) ListReports(ctx context.Context, request ListReportsRequestObject) (ListReportsResponseObject, error) {
	page, err := h.Reports.ListVisible(ctx, getPrincipal(ctx).UserID, request.Params.CaseNumber, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	items := make([]ChangeReport, len(page.Items))
	for index, stored := range page.Items {
		if items[index], err = h.convertReport(ctx, stored); err != nil {
			return nil, err
		}
	}
	return ListReports200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h handlers) GetReport(ctx context.Context, request GetReportRequestObject) (GetReportResponseObject, error) {
	stored, err := h.Reports.GetVisible(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	converted, err := h.convertReport(ctx, stored)
	return GetReport200JSONResponse(converted), err
}

func (h handlers) GetReportReceipt(ctx context.Context, request GetReportReceiptRequestObject) (GetReportReceiptResponseObject, error) {
	pdf, err := h.Reports.RenderReceipt(ctx, getPrincipal(ctx), request.ID)
	return GetReportReceipt200ApplicationPdfResponse{Body: bytes.NewReader(pdf)}, err
}

func (h handlers) ResendReport(ctx context.Context, request ResendReportRequestObject) (ResendReportResponseObject, error) {
	stored, err := h.Reports.ResendReport(ctx, getPrincipal(ctx), request.ID, request.Body.CaseNumber)
	if err != nil {
		return nil, err
	}
	converted, err := h.convertReport(ctx, stored)
	return ResendReport200JSONResponse(converted), err
}
