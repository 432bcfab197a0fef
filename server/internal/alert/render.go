package alert

import (
	"cmp"
	"time"

	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notice"
)

// Render returns the title and the body that the app shows.
func (a Alert) Render(language locale.Language) (title, body string) {
	parameters, program := a.Parameters, a.Parameters.Program
	if program == "MEDICAID" {
		program = "Medicaid"
	}
	switch a.Type {
	case Renewal:
		texts := selectByReminder(parameters, renewalTexts, renewalReminderTexts)
		return texts.title.Render(language, program), texts.body.Render(language, formatDueDate(parameters, language))
	case DocumentNeeded:
		texts := selectByReminder(parameters, documentTexts, documentReminderTexts)
		return texts.title.Render(language, getDocumentNames(parameters).heading.Render(language)),
			texts.body.Render(language, formatDueDate(parameters, language), program)
	case StatusChange:
		texts := cmp.Or(textsByCaseStatus[parameters.CaseStatus], otherStatusTexts)
		return texts.title.Render(language, program), texts.body.Render(language)
	case NewLetter:
		return newLetterTitle.Render(language), notice.GetTitle(parameters.FormNumber, parameters.LetterTitle, language)
	case UploadReceived:
		return receivedTexts.title.Render(language, getSubmissionName(parameters).Render(language)),
			receivedTexts.body.Render(language, parameters.ConfirmationNo)
	case SubmissionFailed:
		return failedTitle.Render(language, getSubmissionName(parameters).Render(language)),
			cmp.Or(bodyByFailureCode[parameters.FailureCode], rejectedBody).Render(language)
	case Interview:
		texts := selectByReminder(parameters, interviewTexts, interviewReminderTexts)
		return texts.title.Render(language, program), formatInterviewTime(parameters, texts.body, language)
	}
	return appName, ""
}

func selectByReminder(parameters Parameters, first, reminder alertTexts) alertTexts {
	if parameters.IsReminder {
		return reminder
	}
	return first
}

func getDocumentNames(parameters Parameters) documentNames {
	return cmp.Or(namesByDocType[parameters.DocType], otherDocumentNames)
}

func getSubmissionName(parameters Parameters) locale.Text {
	if parameters.ReportID != nil {
		return cmp.Or(nameByReportCategory[parameters.Category], otherReportName)
	}
	return getDocumentNames(parameters).noun
}

func formatDueDate(parameters Parameters, language locale.Language) string {
	if parameters.DueDate == nil {
		return unknownDateText.Render(language)
	}
	return formatDay(parameters.DueDate.ToUTCMidnight(), language)
}

// formatDay includes the Spanish article, which unknownDateText does not take.
func formatDay(day time.Time, language locale.Language) string {
	return newText("%s", "el %s").Render(language, locale.FormatDay(day, language))
}

func formatInterviewTime(parameters Parameters, body locale.Text, language locale.Language) string {
	if parameters.InterviewAt == nil {
		return openCaseBody.Render(language)
	}
	local := parameters.InterviewAt.In(calendar.Central)
	timeFormat := newText("%s", "las %s")
	if local.Hour()%12 == 1 {
		timeFormat = newText("%s", "la %s")
	}
	return body.Render(language, formatDay(local, language), timeFormat.Render(language, locale.FormatTime(local, language)))
}
