package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/account"
)

func convertUser(user account.User) User {
	return User{
		ID: user.ID, Username: user.Username, FirstName: omitZero(user.FirstName), Email: user.Email, EmailVerified: user.EmailVerified,
		AccessLevel: AccessLevel(user.AccessLevel), Paperless: user.Paperless, Language: Language(user.Language), CreatedAt: user.CreatedAt,
		Phones: mapSlice(user.Phones, func(phone account.PhoneNumber) PhoneNumber {
			return PhoneNumber{ID: phone.ID, Number: phone.Number, Type: PhoneType(phone.Type), IsPrimary: phone.IsPrimary, SmsOptIn: phone.SMSOptIn, Verified: phone.Verified}
		}),
	}
}

func (h handlers) getCurrentUser(ctx context.Context) (User, error) {
	user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	return convertUser(user), err
}

func (h handlers) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	user, err := h.getCurrentUser(ctx)
	return GetUser200JSONResponse(user), err
}

func (h handlers) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	if request.Body.Paperless != nil {
		if err := h.Paperless.SetPaperless(ctx, getPrincipal(ctx), *request.Body.Paperless); err != nil {
			return nil, err
		}
	}
	if request.Body.Language != nil {
		if err := h.Accounts.SetLanguage(ctx, getPrincipal(ctx).UserID, getLanguage(request.Body.Language)); err != nil {
			return nil, err
		}
	}
	user, err := h.getCurrentUser(ctx)
	return UpdateUser200JSONResponse(user), err
}
