package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/alert"
	"bluebonnetbenefits.org/server/internal/locale"
)

func convertAlert(stored alert.Alert, language locale.Language) Alert {
	title, body := stored.Render(language)
	parameters := stored.Parameters
	return Alert{
		ID: stored.ID, Type: AlertType(stored.Type), Title: title, Body: body, Read: stored.Read, CreatedAt: stored.CreatedAt,
		CaseNumber: omitZero(stored.CaseNumber), LetterID: omitZero(parameters.LetterID), RequestID: omitZero(parameters.RequestID),
		UploadID: parameters.UploadID, ReportID: parameters.ReportID,
	}
}

func (h handlers) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	principal := getPrincipal(ctx)
	page, err := h.Alerts.ListAlerts(ctx, principal.UserID, getValue(request.Params.Unread), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Alerts.CountUnread(ctx, principal.UserID)
	items := mapSlice(page.Items, func(stored alert.Alert) Alert { return convertAlert(stored, principal.Language) })
	return ListAlerts200JSONResponse{Items: items, NextCursor: page.NextCursor, UnreadCount: unreadCount}, err
}

func (h handlers) MarkAlertRead(ctx context.Context, request MarkAlertReadRequestObject) (MarkAlertReadResponseObject, error) {
	return MarkAlertRead204Response{}, h.Alerts.MarkRead(ctx, getPrincipal(ctx).UserID, request.ID)
}

func (h handlers) MarkAllAlertsRead(ctx context.Context, request MarkAllAlertsReadRequestObject) (MarkAllAlertsReadResponseObject, error) {
	return MarkAllAlertsRead204Response{}, h.Alerts.MarkReadThrough(ctx, getPrincipal(ctx).UserID, request.Body.ThroughID)
}

func (h handlers) getAlertPreferences(ctx context.Context) (AlertPreferenceList, error) {
	preferences, err := h.Alerts.ListPreferences(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return AlertPreferenceList{}, err
	}
	items := mapSlice(preferences, func(preference alert.Preference) AlertPreference {
		return AlertPreference{Type: AlertType(preference.Type), Push: preference.Push, Sms: preference.SMS, Email: preference.Email}
	})
	user, err := h.getCurrentUser(ctx)
	return AlertPreferenceList{Items: items, Paperless: user.Paperless}, err
}

func (h handlers) ListAlertPreferences(ctx context.Context, _ ListAlertPreferencesRequestObject) (ListAlertPreferencesResponseObject, error) {
	preferences, err := h.getAlertPreferences(ctx)
	return ListAlertPreferences200JSONResponse(preferences), err
}

func (h handlers) UpdateAlertPreference(ctx context.Context, request UpdateAlertPreferenceRequestObject) (UpdateAlertPreferenceResponseObject, error) {
	body := request.Body
	preference := alert.Preference{Type: alert.Type(body.Type), Push: body.Push, SMS: body.Sms, Email: body.Email}
	if err := h.Alerts.SetPreference(ctx, getPrincipal(ctx).UserID, preference); err != nil {
		return nil, err
	}
	preferences, err := h.getAlertPreferences(ctx)
	return UpdateAlertPreference200JSONResponse(preferences), err
}

func (h handlers) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, h.Alerts.RegisterPushToken(ctx, getPrincipal(ctx), request.Body.Token, request.Body.Platform)
}

func (h handlers) UnregisterPushToken(ctx context.Context, _ UnregisterPushTokenRequestObject) (UnregisterPushTokenResponseObject, error) {
	return UnregisterPushToken204Response{}, h.Alerts.UnregisterPushToken(ctx, getPrincipal(ctx))
}
