package standin

import (
	"cmp"
	"fmt"
	"slices"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
)

const noticeDateLayout = "January 2, 2006"

// noticeSection is a heading, a paragraph and an optional table of label and value pairs.
type noticeSection struct {
	heading string
	body    string
	rows    [][2]string
}

var (
	programNames = map[string]string{"SNAP": "SNAP food benefits", "MEDICAID": "Medicaid", "CHIP": "CHIP", "TANF": "TANF cash help"}
	statusNames  = map[string]string{"pending": "Under review", "active": "Approved", "denied": "Denied", "closed": "Closed", "renewal_due": "Renewal due"}
	proofNames   = map[string]string{
		"pay_stub": "Pay stubs from the last 60 days", "id": "Driver license or other photo ID", "residency": "Lease or utility bill with your address",
		"medical": "Medical bills or receipts", "expense": "Rent, utility or child care bills", "other": "The papers that your advisor asked for",
	}
)

var rightsSections = []noticeSection{
	{heading: "If you think we made a mistake", body: "You can ask for a fair hearing within 90 days of the date on this letter. " +
		"A hearing officer who did not work on your case will listen to you and review the decision. You can speak for yourself, " +
		"or bring a friend, a relative or a lawyer. To ask for a hearing, call 2-1-1 or visit a benefits office."},
	{heading: "Changes you need to report", body: "Tell us when your address, phone number, job, pay or housing costs change, " +
		"or when someone moves in or out of your home. Reporting on time helps you get the right benefits."},
	{heading: "Your privacy", body: "We use the facts you give us only to decide on your benefits. You can ask to see them and to correct them."},
	{heading: "Where to get help", body: "Help is free, and you can ask for an interpreter. Si necesita ayuda en español, llame al 2-1-1.", rows: [][2]string{
		{"Questions about your case", "2-1-1 or 877-541-7905"}, {"Relay service", "7-1-1"},
		{"Lone Star Card", "800-777-7328"}, {"Online", "yourtexasbenefits.com"},
	}},
}

func listNoticeSections(record agency.CaseRecord, letter agency.Letter) []noticeSection {
	sentDate := calendar.GetDate(letter.SentAt)
	return []noticeSection{buildMainSection(record, letter, sentDate), buildCaseSection(record)}
}

func buildMainSection(record agency.CaseRecord, letter agency.Letter, sentDate calendar.Date) noticeSection {
	switch letter.FormNumber {
	case "H1020":
		request := agency.DocumentRequest{DocType: "other", DueDate: sentDate.AddDays(10)}
		if index := slices.IndexFunc(record.Requests, func(open agency.DocumentRequest) bool { return open.ID == letter.RequestID }); index >= 0 {
			request = record.Requests[index]
		}
		return noticeSection{
			heading: "We need more information",
			body: "We need the proof below to finish work on your case. Send clear copies of every page. " +
				"If we do not get it by the due date, your benefits may be denied or end. Call us if you need help getting it.",
			rows: [][2]string{{"What to send", proofNames[request.DocType]}, {"Send it by", formatNoticeDate(request.DueDate)}},
		}
	case "H1830-R":
		return noticeSection{
			heading: "It is time to renew",
			body: "Your benefits will end unless you renew them. Renew at yourtexasbenefits.com or at a benefits office. " +
				"Check each answer, tell us what has changed, and sign the form. We may call you for an interview.",
			rows: [][2]string{{"Renew by", formatNoticeDate(*cmp.Or(record.RenewalDueDate, record.CertEndDate, new(sentDate.AddDays(30))))}},
		}
	case "H1830-I":
		section := noticeSection{
			heading: "Your phone interview",
			body: "We need to talk with you before we can decide on your case. Have your ID, pay stubs and bills nearby. " +
				"If you miss the call, call 2-1-1 right away to set a new time.",
		}
		if interview := record.Interview; interview != nil {
			section.rows = [][2]string{{"When", interview.StartsAt.In(calendar.Central).Format(noticeDateLayout + " at 3:04 PM MST")}, {"We will call", interview.Phone}}
		}
		return section
	case "TF0001":
		return noticeSection{heading: "We made a decision on your case", body: "We reviewed the facts you gave us about your household, income and costs. " +
			"The result is below. If you do not agree, the next page tells you how to ask for a fair hearing."}
	default:
		return noticeSection{heading: "News about your case", body: "Please read this letter and keep it for your records. " +
			"Check the facts below, and call 2-1-1 if any of them is wrong."}
	}
}

func buildCaseSection(record agency.CaseRecord) noticeSection {
	rows := [][2]string{{"Program", programNames[record.Program]}, {"Status", statusNames[record.Status]}}
	if cents := record.BenefitAmountCents; cents != nil {
		rows = append(rows, [2]string{"Monthly amount", fmt.Sprintf("$%d.%02d", *cents/100, *cents%100)})
	}
	if record.CertEndDate != nil {
		rows = append(rows, [2]string{"Benefit period ends", formatNoticeDate(*record.CertEndDate)})
	}
	for _, member := range record.Members {
		if member.OnCase {
			rows = append(rows, [2]string{"Person on this case", member.FirstName + " " + member.LastInitial + "."})
		}
	}
	return noticeSection{heading: "Your case", body: "This is what our records show.", rows: rows}
}

func formatNoticeDate(date calendar.Date) string {
	return date.ToUTCMidnight().Format(noticeDateLayout)
}
