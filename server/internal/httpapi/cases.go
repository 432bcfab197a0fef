package httpapi

import (
	"context"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/calendar"
	"bluebonnetbenefits.org/server/internal/cases"
)

func convertLinkedCase(link cases.LinkedCase, personID string, today calendar.Date) Case {
	cached := link.Case
	if cached == nil {
		return Case{CaseNumber: link.CaseNumber, Role: Role(link.Role)}
	}
	members := mapSlice(cached.Members, func(member agency.Member) Member {
		return Member{
			ID: member.PersonID, FirstName: member.FirstName, LastInitial: member.LastInitial,
			Relationship: member.Relationship, OnCase: member.OnCase, IsUser: member.PersonID == personID,
		}
	})
	return Case{
		CaseNumber: link.CaseNumber, Role: Role(link.Role), Verified: true,
		Program: new(Program(cached.Program)), Status: new(CaseStatus(cached.Status)),
		BenefitAmountCents: cached.BenefitAmountCents, Period: new(Period(cached.Period)), NextDepositDate: cached.NextDepositDate,
		CertEndDate: cached.CertEndDate, RenewalDueDate: cached.RenewalDueDate, RenewalStatus: new(RenewalStatus(cached.ComputeRenewalStatus(today))),
		HolderName: new(cached.GetHolderName()), Members: &members, SyncedAt: &cached.SyncedAt,
	}
}

func (h handlers) getLinkedCase(ctx context.Context, caseNumber string) (Case, error) {
	principal := getPrincipal(ctx)
	overview, err := h.Cases.GetOverview(ctx, principal.UserID)
	if err != nil {
		return Case{}, err
	}
	link, err := overview.FindLink(caseNumber)
	linkedCase := convertLinkedCase(link, principal.PersonID, overview.Today)
	if linkedCase.Verified {
		linkedCase.Stale = &overview.IsStale
	}
	return linkedCase, err
}

func (h handlers) ListCases(ctx context.Context, _ ListCasesRequestObject) (ListCasesResponseObject, error) {
	principal := getPrincipal(ctx)
	overview, err := h.Cases.GetOverview(ctx, principal.UserID)
	items := mapSlice(overview.Links, func(link cases.LinkedCase) Case { return convertLinkedCase(link, principal.PersonID, overview.Today) })
	return ListCases200JSONResponse{Items: items, Stale: overview.IsStale, SyncedAt: overview.SyncedAt}, err
}

func (h handlers) GetCase(ctx context.Context, request GetCaseRequestObject) (GetCaseResponseObject, error) {
	linkedCase, err := h.getLinkedCase(ctx, request.CaseNumber)
	return GetCase200JSONResponse(linkedCase), err
}

func (h handlers) LinkCase(ctx context.Context, request LinkCaseRequestObject) (LinkCaseResponseObject, error) {
	body := request.Body
	caseNumber, err := h.Cases.LinkCase(ctx, getPrincipal(ctx), cases.LinkRequest{CaseNumber: body.CaseNumber, DateOfBirth: body.DateOfBirth, Role: string(body.Role)})
	if err != nil {
		return nil, err
	}
	linkedCase, err := h.getLinkedCase(ctx, caseNumber)
	return LinkCase201JSONResponse(linkedCase), err
}

func (h handlers) UnlinkCase(ctx context.Context, request UnlinkCaseRequestObject) (UnlinkCaseResponseObject, error) {
	return UnlinkCase204Response{}, h.Cases.UnlinkCase(ctx, getPrincipal(ctx).UserID, request.CaseNumber)
}
