package standin

import (
	"cmp"
	"fmt"
	"io"

	"codeberg.org/go-pdf/fpdf"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
)

// Lengths are in millimeters.
const (
	noticeMargin     = 20
	noticeLineHeight = 6
	noticeRowHeight  = 8
	noticeLabelWidth = 65
)

// noticeDocument draws a sample notice.
type noticeDocument struct {
	*fpdf.Fpdf
	// encodeText converts UTF-8 to the Windows-1252 of the PDF core fonts.
	encodeText func(string) string
}

// writeNoticePDF writes a notice that reflects the case's current record, followed by a page of rights.
func writeNoticePDF(output io.Writer, stored *storedCase, letter agency.Letter) error {
	pdf := fpdf.New("P", "mm", "Letter", "")
	document := noticeDocument{Fpdf: pdf, encodeText: pdf.UnicodeTranslatorFromDescriptor("")}
	pdf.SetTitle(letter.Title, true)
	pdf.SetMargins(noticeMargin, noticeMargin, noticeMargin)
	pdf.SetDrawColor(190, 195, 205)
	pdf.AliasNbPages("")
	pdf.SetHeaderFunc(document.drawSampleBanner)
	pdf.SetFooterFunc(func() { document.drawFooter(cmp.Or(letter.FormNumber, "Notice")) })

	pdf.AddPage()
	document.drawAddressBlock(stored, letter)
	document.drawSections(letter.Title, listNoticeSections(stored.record, letter))
	pdf.AddPage()
	document.drawSections("Your rights and responsibilities", rightsSections)
	return pdf.Output(output)
}

func (d noticeDocument) drawSampleBanner() {
	d.SetY(10)
	d.SetFont("Helvetica", "B", 9)
	d.SetFillColor(255, 240, 200)
	d.CellFormat(0, noticeRowHeight, "SAMPLE - Made for testing. This is not a notice from the State of Texas.", "", 1, "C", true, 0, "")
	d.Ln(noticeLineHeight)
}

func (d noticeDocument) drawFooter(formName string) {
	d.SetY(-15)
	d.SetFont("Helvetica", "", 9)
	d.CellFormat(noticeLabelWidth, noticeRowHeight, d.encodeText(formName+" (sample)"), "T", 0, "L", false, 0, "")
	d.CellFormat(0, noticeRowHeight, fmt.Sprintf("Page %d of {nb}", d.PageNo()), "T", 0, "R", false, 0, "")
}

func (d noticeDocument) drawAddressBlock(stored *storedCase, letter agency.Letter) {
	d.SetFont("Helvetica", "B", 14)
	d.CellFormat(0, 10, "Sample Benefits Agency", "B", 1, "L", false, 0, "")
	d.Ln(4)
	d.SetFont("Helvetica", "", 11)
	holder := stored.household.Holder
	for _, line := range [][2]string{
		{holder.FirstName + " " + holder.LastInitial + ".", "Date: " + formatNoticeDate(calendar.GetDate(letter.SentAt))},
		{"100 Example Street", "EDG number: " + stored.record.CaseNumber},
		{"Austin, TX 78701", "Questions? Call 2-1-1"},
	} {
		d.CellFormat(noticeLabelWidth, noticeLineHeight, d.encodeText(line[0]), "", 0, "L", false, 0, "")
		d.CellFormat(0, noticeLineHeight, line[1], "", 1, "R", false, 0, "")
	}
	d.Ln(noticeRowHeight)
}

func (d noticeDocument) drawSections(title string, sections []noticeSection) {
	d.SetFont("Helvetica", "B", 19)
	d.MultiCell(0, 9, d.encodeText(title), "", "L", false)
	d.SetFillColor(240, 242, 246)
	for _, section := range sections {
		d.Ln(5)
		d.SetFont("Helvetica", "B", 13)
		d.MultiCell(0, noticeRowHeight, section.heading, "", "L", false)
		d.SetFont("Helvetica", "", 11)
		d.MultiCell(0, noticeLineHeight, d.encodeText(section.body), "", "L", false)
		d.Ln(2)
		for _, row := range section.rows {
			d.SetFontStyle("")
			d.CellFormat(noticeLabelWidth, noticeRowHeight, row[0], "1", 0, "L", true, 0, "")
			d.SetFontStyle("B")
			d.CellFormat(0, noticeRowHeight, d.encodeText(row[1]), "1", 1, "L", false, 0, "")
		}
	}
}
