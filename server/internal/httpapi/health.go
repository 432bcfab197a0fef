package httpapi

import (
	"context"
	"errors"

	"bluebonnetbenefits.org/server/internal/apperror"
)

func (h handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT FROM feed_state").Error; err != nil {
		return nil, errors.Join(apperror.New(apperror.Unavailable, "not_ready", "database is unreachable or not migrated"), err)
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}
