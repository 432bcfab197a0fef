package httpapi

import (
	"context"
	"errors"
	"time"

	"bluebonnetbenefits.org/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT FROM feed_state").Error; err != nil {
		return nil, errors.Join(apperror.New(apperror.Unavailable, "not_ready", "database is unreachable"), err)
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}
