package httpapi

import (
	"context"
	"math"

	"bluebonnetbenefits.org/server/internal/office"
)

func convertOfficeMatch(match office.Match) Office {
	return Office{
		ID: match.ID, Name: match.Name, Kind: OfficeKind(match.Kind), Address: match.Address, Zip: match.ZIP,
		Hours: match.Hours, SpanishHours: omitZero(match.SpanishHours), Phone: match.Phone, Lat: match.Lat, Lng: match.Lng,
		DistanceMiles: math.Round(match.DistanceMiles*100) / 100,
	}
}

func (h handlers) SearchOffices(ctx context.Context, request SearchOfficesRequestObject) (SearchOfficesResponseObject, error) {
	parameters := request.Params
	result, err := h.Offices.SearchOffices(ctx, office.SearchRequest{
		ZIP: getValue(parameters.Zip), Lat: getValue(parameters.Lat), Lng: getValue(parameters.Lng),
		Kind: string(getValue(parameters.Kind)), Cursor: getValue(parameters.Cursor),
	})
	origin := result.Origin
	return SearchOffices200JSONResponse{
		Items: mapSlice(result.Items, convertOfficeMatch), NextCursor: result.NextCursor,
		Origin: SearchOrigin{
			Lat: origin.Lat, Lng: origin.Lng, Approximate: origin.IsApproximate,
			Zip: omitZero(origin.ZIP), City: omitZero(origin.City), State: omitZero(origin.State),
		},
	}, err
}
