package httpapi

import (
	"cmp"
	"context"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/notification"
)

func (h handlers) RecoverUsername(ctx context.Context, request RecoverUsernameRequestObject) (RecoverUsernameResponseObject, error) {
	err := h.Accounts.RecoverUsername(ctx, getValue(request.Body.Email), getValue(request.Body.Phone), getClientIP(ctx))
	return RecoverUsername202Response{}, err
}

func (h handlers) SendPasswordResetCode(ctx context.Context, request SendPasswordResetCodeRequestObject) (SendPasswordResetCodeResponseObject, error) {
	channel := cmp.Or(notification.Channel(getValue(request.Body.Channel)), notification.SMS)
	return SendPasswordResetCode202Response{}, h.Accounts.SendPasswordResetCode(ctx, request.Body.Username, channel, getClientIP(ctx))
}

func (h handlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	body := request.Body
	return ResetPassword204Response{}, h.Accounts.ResetPassword(ctx, account.PasswordReset{
		Username: body.Username, Code: body.Code, NewPassword: body.NewPassword, DateOfBirth: getValue(body.DateOfBirth),
	})
}
