package receipt

import (
	"time"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/locale"
)

var (
	confirmationLabel = locale.Text{English: "Confirmation number", Spanish: "Número de confirmación"}
	caseNumberLabel   = locale.Text{English: "Case number", Spanish: "Número de caso"}
	timelineHeading   = locale.Text{English: "Timeline (Central time)", Spanish: "Historial (hora del centro)"}
	savedLabel        = locale.Text{English: "Saved on your phone", Spanish: "Guardado en su teléfono"}
	sentLabel         = locale.Text{English: "Sent", Spanish: "Enviado"}
	receivedLabel     = locale.Text{English: "Received by the agency", Spanish: "Recibido por la agencia"}
	processedLabel    = locale.Text{English: "Processed by the agency", Spanish: "Procesado por la agencia"}
	failedLabel       = locale.Text{English: "Not accepted by the agency", Spanish: "No aceptado por la agencia"}
	pendingValue      = locale.Text{English: "Not yet", Spanish: "Todavía no"}
	failedAdvice      = locale.Text{
		English: "The agency did not accept this. Open it in the app, check the case number and send it again.",
		Spanish: "La agencia no lo aceptó. Ábralo en la app, revise el número de caso y envíelo de nuevo.",
	}
	disclaimer = locale.Text{
		English: "Keep this receipt for your records. It was made by the Bluebonnet Benefits app on %s. It is not a notice from the State of Texas, " +
			"and it is not a decision about your benefits. For help with your case, call 2-1-1 or 877-541-7905.",
		Spanish: "Guarde este recibo. Lo creó la app Bluebonnet Benefits el %s. No es un aviso del estado de Texas " +
			"ni una decisión sobre sus beneficios. Si necesita ayuda con su caso, llame al 2-1-1 o al 877-541-7905.",
	}
)

func formatDate(instant time.Time, language locale.Language) string {
	return locale.FormatDate(instant.In(calendar.Central), language)
}

func formatDateTime(instant time.Time, language locale.Language) string {
	return formatDate(instant, language) + ", " + locale.FormatTime(instant.In(calendar.Central), language)
}
