package alert_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/locale"
)

func TestRender_ReturnsTitleAndBodyInEachLanguage(t *testing.T) {
	t.Parallel()
	dueDate := new(calendar.Date("2027-02-24"))
	interviewAt := new(time.Date(2027, time.March, 15, 18, 30, 0, 0, time.UTC))
	for _, row := range []struct {
		alertType        alert.Type
		parameters       alert.Parameters
		english, spanish string
	}{
		{
			alert.Renewal, alert.Parameters{Program: "CHIP", DueDate: dueDate},
			"Time to renew CHIP|Coverage ends February 24.", "Es hora de renovar CHIP|Sus beneficios terminan el 24 de febrero.",
		},
		{
			alert.Renewal, alert.Parameters{Program: "SNAP", DueDate: dueDate, IsReminder: true},
			"Your SNAP renewal is almost due|It is due February 24. Renew on time to keep your benefits.",
			"Su renovación de SNAP está por vencer|Vence el 24 de febrero. Renueve a tiempo para no perder sus beneficios.",
		},
		{
			alert.DocumentNeeded, alert.Parameters{Program: "SNAP", DocType: "pay_stub", DueDate: dueDate},
			"Proof of income needed|Send it by February 24 for your SNAP case.",
			"Comprobante de ingresos pendiente|Tiene hasta el 24 de febrero para enviar este documento de su caso de SNAP.",
		},
		{
			alert.StatusChange, alert.Parameters{Program: "MEDICAID", CaseStatus: "pending"},
			"Your Medicaid case is pending|The agency is reviewing it.", "Su caso de Medicaid está pendiente|La agencia lo está revisando.",
		},
		{alert.NewLetter, alert.Parameters{LetterTitle: "100%s"}, "You have a new letter|100%s", "Tiene una carta nueva|100%s"},
		{
			alert.UploadReceived, alert.Parameters{DocType: "other", ConfirmationNo: "3XH8-W5TN"},
			"The agency received your document|Confirmation number 3XH8-W5TN", "La agencia recibió su documento|Número de confirmación 3XH8-W5TN",
		},
		{
			alert.SubmissionFailed, alert.Parameters{ReportID: new(uuid.New()), Category: "job", FailureCode: "case_not_found"},
			"The agency could not accept your job change|Check the case number and send it again.",
			"La agencia no pudo aceptar su cambio de trabajo|Revise el número de caso y vuelva a enviarlo.",
		},
		{
			alert.Interview, alert.Parameters{Program: "TANF", InterviewAt: interviewAt},
			"Your TANF interview is scheduled|March 15 at 1:30 PM, Central time.",
			"Su entrevista de TANF está programada|Es el 15 de marzo a la 1:30 p. m., hora del centro.",
		},
	} {
		for language, expected := range map[locale.Language]string{locale.English: row.english, locale.Spanish: row.spanish} {
			title, body := alert.Alert{Type: row.alertType, Parameters: row.parameters}.Render(language)
			assert.Equal(t, expected, title+"|"+body)
		}
	}
}
