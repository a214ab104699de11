package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"mime/multipart"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/memberlist"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) PreviewMemberList(ctx context.Context, request api.PreviewMemberListRequestObject) (api.PreviewMemberListResponseObject, error) {
	report, err := s.importUpload(ctx, request.Body, true)
	return api.PreviewMemberList200JSONResponse{MemberListReportJSONResponse: report}, err
}

func (s *server) ImportMemberList(ctx context.Context, request api.ImportMemberListRequestObject) (api.ImportMemberListResponseObject, error) {
	report, err := s.importUpload(ctx, request.Body, false)
	if err != nil {
		return nil, err
	}
	s.Realtime.InvalidateForAll("breweries", "passport", "deals", "events")
	return api.ImportMemberList200JSONResponse{MemberListReportJSONResponse: report}, nil
}

func (s *server) importUpload(ctx context.Context, body *multipart.Reader, isDryRun bool) (response api.MemberListReportJSONResponse, err error) {
	filePart, err := openFilePart(body)
	if err != nil {
		return response, err
	}
	report, err := memberlist.ImportFile(ctx, s.DB, filePart, isDryRun)
	if err != nil {
		return response, err
	}

	response.IgnoredColumns = report.IgnoredColumns
	response.MissingMembers = mapItems(report.MissingMembers, func(member memberlist.Member) api.MissingMember {
		return api.MissingMember{ID: member.ID, Name: member.Name, City: member.City}
	})
	response.Rows = make([]api.ImportRow, len(report.Rows))
	for index, row := range report.Rows {
		if response.Rows[index], err = toImportRow(row); err != nil {
			return response, fmt.Errorf("convert row_number=%d: %w", row.RowNumber, err)
		}
	}
	return response, nil
}

func toImportRow(row memberlist.RowResult) (api.ImportRow, error) {
	importRow := api.ImportRow{
		RowNumber:   row.RowNumber,
		Name:        row.Name,
		Outcome:     api.ImportRowOutcome(row.Outcome),
		SkipReason:  optional.TrimText(&row.SkipReason),
		SimilarName: optional.TrimText(&row.SimilarName),
		Warnings:    append([]string{}, row.Warnings...),
		Changes: mapItems(row.Changes, func(change memberlist.Change) api.ImportChange {
			return api.ImportChange{Column: change.Column, OldValue: change.OldValue, NewValue: change.NewValue}
		}),
	}
	if !row.NeedsPin {
		return importRow, nil
	}
	// Member's JSON has the Brewery schema's field names.
	memberJSON, err := json.Marshal(row.Member)
	if err == nil {
		err = json.Unmarshal(memberJSON, &importRow.Draft)
	}
	return importRow, err
}
