package httpapi

import (
	"context"

	"dogear/server/api"
	"dogear/server/internal/usage"
)

const defaultAttempt = 1

// UsageHandler serves /usage.
type UsageHandler struct {
	usage *usage.Service
}

// NewUsageHandler returns a UsageHandler.
func NewUsageHandler(service *usage.Service) *UsageHandler {
	return &UsageHandler{usage: service}
}

// GetUsage implements GET /usage.
func (h *UsageHandler) GetUsage(ctx context.Context, _ api.GetUsageRequestObject) (api.GetUsageResponseObject, error) {
	current, err := h.usage.GetUsage(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetUsage200JSONResponse{UsageResponseJSONResponse: toUsageResponse(current)}, nil
}

// ChargeMinutes implements POST /usage/charge.
func (h *UsageHandler) ChargeMinutes(ctx context.Context, request api.ChargeMinutesRequestObject) (api.ChargeMinutesResponseObject, error) {
	attempt := usage.Attempt{ItemID: request.Body.ItemID, Number: getOrDefault(request.Body.Attempt, defaultAttempt)}
	current, err := h.usage.ChargeMinutes(ctx, getCaller(ctx), attempt, request.Body.Minutes)
	if err != nil {
		return nil, err
	}
	return api.ChargeMinutes200JSONResponse{UsageResponseJSONResponse: toUsageResponse(current)}, nil
}

// RefundMinutes implements POST /usage/refund.
func (h *UsageHandler) RefundMinutes(ctx context.Context, request api.RefundMinutesRequestObject) (api.RefundMinutesResponseObject, error) {
	attempt := usage.Attempt{ItemID: request.Body.ItemID, Number: getOrDefault(request.Body.Attempt, defaultAttempt)}
	current, err := h.usage.RefundMinutes(ctx, getCaller(ctx), attempt)
	if err != nil {
		return nil, err
	}
	return api.RefundMinutes200JSONResponse{UsageResponseJSONResponse: toUsageResponse(current)}, nil
}

// ReportCaptionSeconds implements POST /usage/captions.
func (h *UsageHandler) ReportCaptionSeconds(ctx context.Context, request api.ReportCaptionSecondsRequestObject) (api.ReportCaptionSecondsResponseObject, error) {
	current, err := h.usage.ReportCaptionSeconds(ctx, getCaller(ctx), request.Body.RunID, request.Body.Seconds)
	if err != nil {
		return nil, err
	}
	return api.ReportCaptionSeconds200JSONResponse{UsageResponseJSONResponse: toUsageResponse(current)}, nil
}

func toUsageResponse(current usage.Usage) api.UsageResponseJSONResponse {
	return api.UsageResponseJSONResponse{
		MinutesUsed:              current.MinutesUsed,
		MinutesLimit:             usage.DailyMinutes,
		ResetsAt:                 current.ResetsAt,
		CaptionTrialSecondsUsed:  current.CaptionSecondsUsed,
		CaptionTrialSecondsLimit: usage.CaptionTrialSeconds,
	}
}
