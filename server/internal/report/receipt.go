package report

import (
	"context"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/receipt"
	"bluebonnetbenefits.org/server/internal/session"
)

var (
	receiptTitle  = locale.Text{English: "Change report receipt", Spanish: "Recibo de reporte de cambio"}
	categoryLabel = locale.Text{English: "What changed", Spanish: "Qué cambió"}

	categoryNames = map[string]locale.Text{
		"phone":     {English: "Phone number", Spanish: "Número de teléfono"},
		"address":   {English: "Address", Spanish: "Dirección"},
		"household": {English: "People in your home", Spanish: "Personas en su hogar"},
		"housing":   {English: "Housing costs", Spanish: "Gastos de vivienda"},
		"job":       {English: "Job", Spanish: "Trabajo"},
	}
)

// RenderReceipt returns the PDF receipt of a report that principal sent, in their language.
// It omits the payload, because a receipt is meant to be shared.
func (s *Service) RenderReceipt(ctx context.Context, principal session.Principal, reportID uuid.UUID) ([]byte, error) {
	report, err := s.GetSent(ctx, principal.UserID, reportID)
	if err != nil {
		return nil, err
	}
	return receipt.Receipt{
		Language: principal.Language, Title: receiptTitle, Record: report.Record, SubmittedAt: report.SubmittedAt, CreatedAt: s.Clock.Now(),
		Details: []receipt.Row{{Label: categoryLabel, Value: categoryNames[report.Category].Render(principal.Language)}}, HasProcessedStep: true,
	}.RenderPDF(ctx)
}
