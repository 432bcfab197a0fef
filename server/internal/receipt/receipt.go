// Package receipt renders the proof of a submission as a PDF.
package receipt

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/sync/semaphore"

	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/submission"
)

// Lengths are in points.
const (
	pageMargin   = 64
	labelWidth   = 200
	rowHeight    = 30
	lineHeight   = 17
	sectionGap   = 24
	bodyFontSize = 12

	fontFamily = "Go"
	appName    = "Bluebonnet Benefits"
)

// maxConcurrentRenders bounds memory and CPU: fpdf allocates several megabytes to parse and subset the fonts.
const maxConcurrentRenders = 2

var renderSlots = semaphore.NewWeighted(maxConcurrentRenders)

type color struct{ red, green, blue int }

var (
	textColor      = color{24, 28, 45}
	secondaryColor = color{80, 86, 106}
	brandColor     = color{40, 56, 150}
	panelColor     = color{236, 239, 251}
	ruleColor      = color{212, 216, 228}
)

// Row is a label and its value, which is already in the reader's language.
type Row struct {
	Label locale.Text
	Value string
}

// Receipt is the content of a receipt.
type Receipt struct {
	Language    locale.Language
	Title       locale.Text
	Details     []Row
	Record      submission.Record
	SubmittedAt time.Time
	// HasProcessedStep is false for an upload, whose last status is received.
	HasProcessedStep bool
	CreatedAt        time.Time
}

func (r Receipt) listTimelineRows() []Row {
	var rows []Row
	addRow := func(label locale.Text, instant *time.Time) {
		if instant != nil {
			rows = append(rows, Row{label, formatDateTime(*instant, r.Language)})
		}
	}
	addRow(savedLabel, r.Record.SavedAt)
	addRow(sentLabel, &r.SubmittedAt)
	addRow(receivedLabel, r.Record.ReceivedAt)
	switch {
	case r.Record.Status == submission.FailedStatus:
		addRow(failedLabel, r.Record.AgencyUpdatedAt)
	case r.Record.ReceivedAt == nil:
		rows = append(rows, Row{receivedLabel, pendingValue.Render(r.Language)})
	case r.HasProcessedStep:
		addRow(processedLabel, r.Record.ProcessedAt)
	}
	return rows
}

type page struct {
	*fpdf.Fpdf
	language locale.Language
}

// RenderPDF returns a one-page PDF.
func (r Receipt) RenderPDF(ctx context.Context) ([]byte, error) {
	if err := renderSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a receipt render slot: %w", err)
	}
	defer renderSlots.Release(1)

	p := page{Fpdf: fpdf.New("P", "pt", "Letter", ""), language: r.Language}
	// fpdf writes into the font data while it builds a subset.
	p.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(goregular.TTF))
	p.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(gobold.TTF))
	p.SetTitle(r.Title.Render(r.Language), true)
	p.SetLang(string(r.Language))
	p.SetCreationDate(r.CreatedAt)
	p.SetMargins(pageMargin, pageMargin, pageMargin)
	p.SetCellMargin(0)
	p.AddPage()

	p.writeParagraph(appName, "B", 14, brandColor)
	p.writeParagraph(r.Title.Render(r.Language), "B", 24, textColor)
	p.Ln(sectionGap)
	p.writeConfirmationPanel(r.Record.ConfirmationNo)
	p.writeRows(append([]Row{{caseNumberLabel, r.Record.CaseNumber}}, r.Details...))
	p.writeParagraph(timelineHeading.Render(r.Language), "B", 14, textColor)
	p.writeRows(r.listTimelineRows())
	if r.Record.Status == submission.FailedStatus {
		p.writeParagraph(failedAdvice.Render(r.Language), "B", bodyFontSize, textColor)
		p.Ln(lineHeight)
	}
	p.writeParagraph(disclaimer.Render(r.Language, formatDate(r.CreatedAt, r.Language)), "", 11, secondaryColor)

	var output bytes.Buffer
	if err := p.Output(&output); err != nil {
		return nil, fmt.Errorf("render receipt: %w", err)
	}
	return output.Bytes(), nil
}

func (p page) setTextStyle(style string, size float64, foreground color) {
	p.SetFont(fontFamily, style, size)
	p.SetTextColor(foreground.red, foreground.green, foreground.blue)
}

func (p page) writeParagraph(text, style string, size float64, foreground color) {
	p.setTextStyle(style, size, foreground)
	p.MultiCell(0, size*1.5, text, "", "L", false)
}

func (p page) writeConfirmationPanel(confirmationNo string) {
	p.SetFillColor(panelColor.red, panelColor.green, panelColor.blue)
	p.setTextStyle("", bodyFontSize, secondaryColor)
	p.CellFormat(0, rowHeight, confirmationLabel.Render(p.language), "", 1, "CB", true, 0, "")
	p.setTextStyle("B", 32, brandColor)
	p.CellFormat(0, 2*rowHeight, confirmationNo, "", 1, "C", true, 0, "")
	p.Ln(lineHeight)
}

func (p page) writeRows(rows []Row) {
	p.SetDrawColor(ruleColor.red, ruleColor.green, ruleColor.blue)
	for _, row := range rows {
		p.setTextStyle("", bodyFontSize, secondaryColor)
		p.CellFormat(labelWidth, rowHeight, row.Label.Render(p.language), "B", 0, "L", false, 0, "")
		p.setTextStyle("B", bodyFontSize, textColor)
		p.CellFormat(0, rowHeight, row.Value, "B", 1, "L", false, 0, "")
	}
	p.Ln(sectionGap)
}
