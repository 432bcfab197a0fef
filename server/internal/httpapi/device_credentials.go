package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/account"
)

func (h handlers) LoginWithDevice(ctx context.Context, request LoginWithDeviceRequestObject) (LoginWithDeviceResponseObject, error) {
	login, err := h.Accounts.LoginWithDevice(ctx, account.DeviceCredential(*request.Body), getClientIP(ctx))
	return LoginWithDevice200JSONResponse(convertLogin(login)), err
}

func (h handlers) CreateDeviceCredential(ctx context.Context, _ CreateDeviceCredentialRequestObject) (CreateDeviceCredentialResponseObject, error) {
	credential, err := h.Accounts.CreateDeviceCredential(ctx, getPrincipal(ctx))
	return CreateDeviceCredential201JSONResponse(credential), err
}

func (h handlers) DeleteDeviceCredential(ctx context.Context, request DeleteDeviceCredentialRequestObject) (DeleteDeviceCredentialResponseObject, error) {
	return DeleteDeviceCredential204Response{}, h.Accounts.DeleteDeviceCredential(ctx, getPrincipal(ctx).UserID, request.ID)
}
