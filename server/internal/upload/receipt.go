package upload

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/receipt"
	"bluebonnetbenefits.org/server/internal/session"
)

var (
	receiptTitle   = locale.Text{English: "Document receipt", Spanish: "Recibo de documento"}
	docTypeLabel   = locale.Text{English: "Document type", Spanish: "Tipo de documento"}
	pageCountLabel = locale.Text{English: "Pages", Spanish: "Páginas"}

	docTypeNames = map[string]locale.Text{
		"pay_stub":  {English: "Pay stub", Spanish: "Talón de pago"},
		"id":        {English: "ID", Spanish: "Identificación"},
		"residency": {English: "Proof of address", Spanish: "Comprobante de domicilio"},
		"medical":   {English: "Medical document", Spanish: "Documento médico"},
		"expense":   {English: "Proof of expenses", Spanish: "Comprobante de gastos"},
		"other":     {English: "Other document", Spanish: "Otro documento"},
	}
)

// RenderReceipt returns the PDF receipt of an upload that principal sent, in their language.
func (s *Service) RenderReceipt(ctx context.Context, principal session.Principal, uploadID uuid.UUID) ([]byte, error) {
	upload, err := s.GetSent(ctx, principal.UserID, uploadID)
	if err != nil {
		return nil, err
	}
	return receipt.Receipt{
		Language: principal.Language, Title: receiptTitle, Record: upload.Record, SubmittedAt: upload.CreatedAt, CreatedAt: s.Clock.Now(),
		Details: []receipt.Row{
			{Label: docTypeLabel, Value: docTypeNames[upload.DocType].Render(principal.Language)},
			{Label: pageCountLabel, Value: strconv.Itoa(upload.PageCount)},
		},
	}.RenderPDF(ctx)
}
