package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"time"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/memberlist"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/spreadsheet"
)

const recentVisitDayCount = 30

func (s *server) ExportReport(ctx context.Context, request api.ExportReportRequestObject) (api.ExportReportResponseObject, error) {
	buildRows := map[api.ReportName]func(context.Context) ([][]string, error){
		api.ReportNameBreweries: s.buildBreweryExportRows,
		api.ReportNameOrders:    s.buildOrderExportRows,
		api.ReportNameVisits:    s.buildVisitExportRows,
	}[request.Report]
	rows, err := buildRows(ctx)
	if err != nil {
		return nil, err
	}
	return api.ExportReport200TextCsvResponse{Body: bytes.NewReader(spreadsheet.EncodeCSV(rows))}, nil
}

func (s *server) buildBreweryExportRows(ctx context.Context) ([][]string, error) {
	breweries, err := s.DB.ListAllBreweries(ctx)
	return memberlist.FormatRows(breweries), err
}

func (s *server) buildOrderExportRows(ctx context.Context) ([][]string, error) {
	orders, err := s.DB.ListOrdersForExport(ctx)
	if err != nil {
		return nil, err
	}
	rows := [][]string{{"Ordered", "Prize", "Variant", "Name", "Address 1", "Address 2", "City", "State", "ZIP", "Order ID"}}
	for _, order := range orders {
		var address api.ShippingAddress
		if err := json.Unmarshal(order.ShippingAddress, &address); err != nil {
			return nil, fmt.Errorf("decode address of order_id=%s: %w", order.ID, err)
		}
		rows = append(rows, []string{
			order.CreatedAt.In(clock.CentralTime).Format(time.DateOnly), order.PrizeTitle, optional.GetOr(order.PrizeVariant, ""),
			optional.GetOr(order.ShippingName, ""), address.Line1, optional.GetOr(address.Line2, ""), address.City, address.State, address.Zip,
			order.ID.String(),
		})
	}
	return rows, nil
}

func (s *server) buildVisitExportRows(ctx context.Context) ([][]string, error) {
	counts, err := s.DB.ListVisitCountsForExport(ctx, s.Clock.Now().AddDate(0, 0, -recentVisitDayCount))
	if err != nil {
		return nil, err
	}
	recentColumnTitle := fmt.Sprintf("Check-ins in the last %d days", recentVisitDayCount)
	rows := [][]string{{"Brewery", "City", "Region", "Membership", "Check-ins", recentColumnTitle, "Visitors"}}
	for _, count := range counts {
		membership := "Current"
		if !count.IsActive {
			membership = "Former"
		}
		rows = append(rows, []string{
			count.Name, count.City, string(count.Region), membership,
			strconv.Itoa(count.CheckInCount), strconv.Itoa(count.RecentCheckInCount), strconv.Itoa(count.StampCount),
		})
	}
	return rows, nil
}
