package alert

import "bluebonnetbenefits.org/server/internal/locale"

type alertTexts struct {
	title, body locale.Text
}

// documentNames holds a document's name at the start of a request's title, and after "your" once it was sent.
type documentNames struct {
	heading, noun locale.Text
}

func newText(english, spanish string) locale.Text {
	return locale.Text{English: english, Spanish: spanish}
}

var (
	renewalTexts = alertTexts{
		newText("Time to renew %s", "Es hora de renovar %s"),
		newText("Coverage ends %s.", "Sus beneficios terminan %s."),
	}
	renewalReminderTexts = alertTexts{
		newText("Your %s renewal is almost due", "Su renovación de %s está por vencer"),
		newText("It is due %s. Renew on time to keep your benefits.", "Vence %s. Renueve a tiempo para no perder sus beneficios."),
	}
	documentTexts = alertTexts{
		newText("%s needed", "%s pendiente"),
		newText("Send it by %s for your %s case.", "Tiene hasta %s para enviar este documento de su caso de %s."),
	}
	documentReminderTexts = alertTexts{newText("%s still needed", "%s aún pendiente"), documentTexts.body}
	interviewTexts        = alertTexts{
		newText("Your %s interview is scheduled", "Su entrevista de %s está programada"),
		newText("%s at %s, Central time.", "Es %s a %s, hora del centro."),
	}
	interviewReminderTexts = alertTexts{newText("Your %s interview is coming up", "Se acerca su entrevista de %s"), interviewTexts.body}
	receivedTexts          = alertTexts{
		newText("The agency received your %s", "La agencia recibió su %s"),
		newText("Confirmation number %s", "Número de confirmación %s"),
	}
	otherStatusTexts = alertTexts{newText("Your %s case changed", "Su caso de %s cambió"), openCaseBody}

	newLetterTitle = newText("You have a new letter", "Tiene una carta nueva")
	failedTitle    = newText("The agency could not accept your %s", "La agencia no pudo aceptar su %s")
	rejectedBody   = newText("Open the receipt to see what to do next.", "Abra el recibo para ver qué hacer ahora.")
	openCaseBody   = newText("Open your case to see the details.", "Abra su caso para ver los detalles.")
	hearingBody    = newText(
		"Read your letter to learn why. If you disagree, you have 90 days to ask for a fair hearing.",
		"Lea su carta para saber por qué. Si no está de acuerdo, tiene 90 días para pedir una audiencia imparcial.")

	unknownDateText = newText("the date in your letter", "la fecha que dice su carta")

	otherDocumentNames = documentNames{newText("Document", "Documento"), newText("document", "documento")}
	otherReportName    = newText("change report", "reporte de cambio")
)

var textsByCaseStatus = map[string]alertTexts{
	"active": {newText("Your %s case is active", "Su caso de %s está activo"), openCaseBody},
	"pending": {
		newText("Your %s case is pending", "Su caso de %s está pendiente"),
		newText("The agency is reviewing it.", "La agencia lo está revisando."),
	},
	"renewal_due": {
		newText("Your %s case is due for renewal", "Debe renovar su caso de %s"),
		newText("Renew on time to keep your benefits.", "Renueve a tiempo para no perder sus beneficios."),
	},
	"denied": {newText("Your %s case was denied", "Su caso de %s fue negado"), hearingBody},
	"closed": {newText("Your %s case was closed", "Su caso de %s se cerró"), hearingBody},
}

var bodyByFailureCode = map[string]locale.Text{
	"case_not_found": newText("Check the case number and send it again.", "Revise el número de caso y vuelva a enviarlo."),
}

var namesByDocType = map[string]documentNames{
	"pay_stub":  {newText("Proof of income", "Comprobante de ingresos"), newText("pay stub", "talón de pago")},
	"id":        {newText("ID", "Identificación"), newText("ID", "identificación")},
	"residency": {newText("Proof of address", "Comprobante de domicilio"), newText("proof of address", "comprobante de domicilio")},
	"medical":   {newText("Medical document", "Documento médico"), newText("medical document", "documento médico")},
	"expense":   {newText("Proof of expenses", "Comprobante de gastos"), newText("proof of expenses", "comprobante de gastos")},
}

var nameByReportCategory = map[string]locale.Text{
	"phone":     newText("phone change", "cambio de teléfono"),
	"address":   newText("address change", "cambio de dirección"),
	"household": newText("household change", "cambio en el hogar"),
	"housing":   newText("housing cost change", "cambio de gastos de vivienda"),
	"job":       newText("job change", "cambio de trabajo"),
}
