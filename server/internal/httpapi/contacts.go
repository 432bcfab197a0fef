package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/account"
)

func convertPhoneInput(body PhoneInput) account.PhoneInput {
	return account.PhoneInput{
		Number: body.Number, Type: string(body.Type), MakePrimary: getValue(body.IsPrimary), SMSOptIn: body.SmsOptIn,
		Password: body.Password, Code: getValue(body.Code),
	}
}

func (h handlers) SendPhoneCode(ctx context.Context, request SendPhoneCodeRequestObject) (SendPhoneCodeResponseObject, error) {
	err := h.Accounts.SendPhoneCode(ctx, getPrincipal(ctx).UserID, request.Body.Number, request.Body.Password, getClientIP(ctx))
	return SendPhoneCode202Response{}, err
}

func (h handlers) AddPhone(ctx context.Context, request AddPhoneRequestObject) (AddPhoneResponseObject, error) {
	if err := h.Accounts.AddPhone(ctx, getPrincipal(ctx), convertPhoneInput(*request.Body)); err != nil {
		return nil, err
	}
	user, err := h.getCurrentUser(ctx)
	return AddPhone201JSONResponse(user), err
}

func (h handlers) UpdatePhone(ctx context.Context, request UpdatePhoneRequestObject) (UpdatePhoneResponseObject, error) {
	if err := h.Accounts.UpdatePhone(ctx, getPrincipal(ctx), request.ID, convertPhoneInput(*request.Body)); err != nil {
		return nil, err
	}
	user, err := h.getCurrentUser(ctx)
	return UpdatePhone200JSONResponse(user), err
}

func (h handlers) DeletePhone(ctx context.Context, request DeletePhoneRequestObject) (DeletePhoneResponseObject, error) {
	if err := h.Accounts.DeletePhone(ctx, getPrincipal(ctx), request.ID, request.Body.Password); err != nil {
		return nil, err
	}
	user, err := h.getCurrentUser(ctx)
	return DeletePhone200JSONResponse(user), err
}

func (h handlers) SendEmailCode(ctx context.Context, request SendEmailCodeRequestObject) (SendEmailCodeResponseObject, error) {
	err := h.Accounts.SendEmailCode(ctx, getPrincipal(ctx).UserID, request.Body.Email, getValue(request.Body.Password), getClientIP(ctx))
	return SendEmailCode202Response{}, err
}

func (h handlers) ConfirmEmail(ctx context.Context, request ConfirmEmailRequestObject) (ConfirmEmailResponseObject, error) {
	body := request.Body
	if err := h.Accounts.ConfirmEmail(ctx, getPrincipal(ctx), body.Email, body.Code, getValue(body.Password)); err != nil {
		return nil, err
	}
	user, err := h.getCurrentUser(ctx)
	return ConfirmEmail200JSONResponse(user), err
}
