package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/history"
)

func convertHistoryEntry(entry history.Entry) HistoryEntry {
	return HistoryEntry{
		ID: entry.ID, Type: HistoryEntryType(entry.Type), OccurredAt: entry.OccurredAt,
		CaseStatus: omitZero(CaseStatus(entry.CaseStatus)), Title: omitZero(entry.Title),
		DocType: omitZero(DocType(entry.DocType)), UploadStatus: omitZero(UploadStatus(entry.UploadStatus)),
		Category: omitZero(ReportCategory(entry.Category)), ReportStatus: omitZero(ReportStatus(entry.ReportStatus)),
	}
}

func (h handlers) GetCaseHistory(ctx context.Context, request GetCaseHistoryRequestObject) (GetCaseHistoryResponseObject, error) {
	result, err := h.Histories.GetHistory(ctx, getPrincipal(ctx), request.CaseNumber, request.Params.Cursor)
	return GetCaseHistory200JSONResponse{
		Items: mapSlice(result.Items, convertHistoryEntry), NextCursor: result.NextCursor,
		UploadCount: result.UploadCount, ReportCount: result.ReportCount,
	}, err
}
