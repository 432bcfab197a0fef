package alert

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notification"
)

const appName = "Bluebonnet Benefits"

// summaries are the texts that leave the app. Others can read a lock screen or a shared inbox, so they take no parameters.
// The Spanish avoids á, í, ó and ú, which would switch an SMS from GSM-7 to 70-character segments.
var summaries = map[Type]locale.Text{
	Renewal:          {English: "You have a deadline coming up.", Spanish: "Se acerca una fecha importante."},
	DocumentNeeded:   {English: "You have a document to send.", Spanish: "Tiene que enviar un documento."},
	StatusChange:     {English: "You have an update.", Spanish: "Tiene una novedad."},
	NewLetter:        {English: "You have a new letter.", Spanish: "Tiene una carta nueva."},
	UploadReceived:   {English: "There is news about something you sent.", Spanish: "Hay novedades sobre algo que ha enviado."},
	SubmissionFailed: {English: "Something you sent needs your attention.", Spanish: "Tiene que revisar algo que ha enviado."},
	Interview:        {English: "You have an appointment coming up.", Spanish: "Tiene una cita programada."},
}

var (
	smsBody = locale.Text{
		English: appName + ": %s Open the app to see more. Reply STOP to opt out.",
		Spanish: appName + ": %s Vea los detalles en la app. Responda STOP para cancelar.",
	}
	emailBody = locale.Text{
		English: "%s\n\nOpen the " + appName + " app and sign in to see more.\n\n" +
			"We will never ask for your password or your card PIN. You can choose which emails you get in the app, under Alerts.",
		Spanish: "%s\n\nAbra la app " + appName + " e inicie sesión para ver los detalles.\n\n" +
			"Nunca le pediremos su contraseña ni el PIN de su tarjeta. Puede elegir qué correos recibe en la app, en Alertas.",
	}
)

func composeMessage(channel notification.Channel, address string, language locale.Language, summary string) notification.Message {
	body := smsBody
	if channel == notification.Email {
		body = emailBody
	}
	return notification.Message{Channel: channel, To: address, Subject: appName + ": " + summary, Body: body.Render(language, summary)}
}

// EnqueueNotice sends summary to the verified email and the opted-in numbers of userID, whatever
// their alert preferences. The jobs hold the addresses, so they outlive the account.
func (s *Service) EnqueueNotice(tx *gorm.DB, userID uuid.UUID, summary locale.Text) error {
	var destinations []struct {
		Channel  notification.Channel
		Address  string
		Language locale.Language
	}
	err := tx.Raw("SELECT channel, address, language FROM users, list_alert_destinations(id, NULL) WHERE id = ? AND channel <> ?",
		userID, notification.Push).Scan(&destinations).Error
	if err != nil {
		return err
	}
	for _, destination := range destinations {
		message := composeMessage(destination.Channel, destination.Address, destination.Language, summary.Render(destination.Language))
		if err := s.Notifications.EnqueueAt(tx, notification.ComputeSendTime(message.Channel, s.Clock.Now()), message); err != nil {
			return err
		}
	}
	return nil
}
