package httpapi

import (
	"cmp"
	"context"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/locale"
)

func getLanguage(language *Language) locale.Language {
	return cmp.Or(locale.Language(getValue(language)), locale.English)
}

func convertLogin(login account.Login) Session {
	return Session{Token: login.Token, User: convertUser(login.User)}
}

func (h handlers) SendRegistrationCode(ctx context.Context, request SendRegistrationCodeRequestObject) (SendRegistrationCodeResponseObject, error) {
	err := h.Accounts.SendRegistrationCode(ctx, request.Body.Phone, getLanguage(request.Body.Language), getClientIP(ctx))
	return SendRegistrationCode202Response{}, err
}

func (h handlers) Register(ctx context.Context, request RegisterRequestObject) (RegisterResponseObject, error) {
	body := request.Body
	login, err := h.Accounts.Register(ctx, account.Registration{
		Username: body.Username, Password: body.Password, Email: body.Email, Phone: body.Phone, Code: body.Code,
		SMSOptIn: getValue(body.SmsOptIn), Language: getLanguage(body.Language),
	})
	return Register201JSONResponse(convertLogin(login)), err
}

func (h handlers) Login(ctx context.Context, request LoginRequestObject) (LoginResponseObject, error) {
	login, err := h.Accounts.LoginWithPassword(ctx, request.Body.Username, request.Body.Password, getClientIP(ctx))
	return Login200JSONResponse(convertLogin(login)), err
}

// KeepSessionAlive has nothing to do: authenticating the request recorded the activity.
func (h handlers) KeepSessionAlive(context.Context, KeepSessionAliveRequestObject) (KeepSessionAliveResponseObject, error) {
	return KeepSessionAlive204Response{}, nil
}

func (h handlers) Logout(ctx context.Context, request LogoutRequestObject) (LogoutResponseObject, error) {
	principal := getPrincipal(ctx)
	if !getValue(request.Params.KeepPushToken) {
		if err := h.Alerts.UnregisterPushToken(ctx, principal); err != nil {
			return nil, err
		}
	}
	return Logout204Response{}, h.Sessions.RevokeSession(h.DB.WithContext(ctx), principal.SessionID)
}

func (h handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getPrincipal(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}

func (h handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx), request.Body.Password)
}
