package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/history"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notice"
)

func convertHistoryEntry(entry history.Entry, language locale.Language) HistoryEntry {
	return HistoryEntry{
		ID: entry.ID, Type: HistoryEntryType(entry.Type), OccurredAt: entry.OccurredAt,
		CaseStatus: omitZero(CaseStatus(entry.CaseStatus)), Title: omitZero(notice.GetTitle(entry.FormNumber, entry.Title, language)),
		DocType: omitZero(DocType(entry.DocType)), UploadStatus: omitZero(UploadStatus(entry.UploadStatus)),
		Category: omitZero(ReportCategory(entry.Category)), ReportStatus: omitZero(ReportStatus(entry.ReportStatus)),
	}
}

func (h handlers) GetCaseHistory(ctx context.Context, request GetCaseHistoryRequestObject) (GetCaseHistoryResponseObject, error) {
	principal := getPrincipal(ctx)
	result, err := h.Histories.GetHistory(ctx, principal, request.CaseNumber, request.Params.Cursor)
	items := mapSlice(result.Items, func(entry history.Entry) HistoryEntry { return convertHistoryEntry(entry, principal.Language) })
	return GetCaseHistory200JSONResponse{
		Items: items, NextCursor: result.NextCursor,
		UploadCount: result.UploadCount, ReportCount: result.ReportCount,
	}, err
}
