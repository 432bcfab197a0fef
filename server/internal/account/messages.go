package account

import (
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/locale"
	"bluebonnetbenefits.org/server/internal/notification"
)

var (
	resetCodeSubject = locale.Text{English: "Your code to reset your password", Spanish: "Su código para cambiar su contraseña"}
	resetCodeBody    = locale.Text{
		English: "%s is your code to reset your Bluebonnet Benefits password. It works for 10 minutes. Do not share it. We will never call to ask for it.",
		Spanish: "%s es su código para cambiar su contraseña de Bluebonnet Benefits. Sirve por 10 minutos. No lo comparta. Nunca le llamaremos para pedirlo.",
	}

	usernameSubject = locale.Text{English: "Your Bluebonnet Benefits user name", Spanish: "Su nombre de usuario de Bluebonnet Benefits"}
	oneUsernameBody = locale.Text{
		English: "Your Bluebonnet Benefits user name is:\n%s\nIf you did not ask for it, you can ignore this message.",
		Spanish: "Su nombre de usuario de Bluebonnet Benefits es:\n%s\nSi usted no lo pidió, puede ignorar este mensaje.",
	}
	severalUsernamesBody = locale.Text{
		English: "We found more than one Bluebonnet Benefits account. The user names are:\n%s\nIf you did not ask for them, you can ignore this message.",
		Spanish: "Encontramos más de una cuenta de Bluebonnet Benefits. Los nombres de usuario son:\n%s\nSi usted no los pidió, puede ignorar este mensaje.",
	}

	noticeSubject = locale.Text{English: "A change to your Bluebonnet Benefits account", Spanish: "Un cambio en su cuenta de Bluebonnet Benefits"}
	noticeBody    = locale.Text{
		English: "Bluebonnet Benefits: %s If you did not do this, call 2-1-1 right away.",
		Spanish: "Bluebonnet Benefits: %s Si no fue usted, llame al 2-1-1 de inmediato.",
	}

	passwordChangedNotice = locale.Text{English: "Your password was changed.", Spanish: "Se cambió su contraseña."}
	phoneAddedNotice      = locale.Text{English: "A phone number was added to your account.", Spanish: "Se agregó un número de teléfono a su cuenta."}
	phoneChangedNotice    = locale.Text{English: "A phone number on your account was changed.", Spanish: "Se cambió un número de teléfono de su cuenta."}
	phoneDeletedNotice    = locale.Text{English: "A phone number was removed from your account.", Spanish: "Se quitó un número de teléfono de su cuenta."}
	emailChangedNotice    = locale.Text{English: "The email on your account was changed.", Spanish: "Se cambió el correo electrónico de su cuenta."}
	accountDeletedNotice  = locale.Text{
		English: "Your account was deleted. Your benefits do not change.",
		Spanish: "Se eliminó su cuenta. Sus beneficios no cambian.",
	}
)

// enqueueNotice tells the contacts of user about a change. A notice holds no personal data,
// so it also goes to an unverified email.
func (s *Service) enqueueNotice(tx *gorm.DB, user User, notice locale.Text) error {
	body := noticeBody.Render(user.Language, notice.Render(user.Language))
	messages := []notification.Message{{Channel: notification.Email, To: user.Email, Subject: noticeSubject.Render(user.Language), Body: body}}
	for _, number := range user.listVerifiedContacts(notification.SMS) {
		messages = append(messages, notification.Message{Channel: notification.SMS, To: number, Body: body})
	}
	return s.Notifications.Enqueue(tx, messages...)
}
