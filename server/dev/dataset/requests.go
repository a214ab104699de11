package dataset

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"mime/multipart"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const resetCode = "K7M4XP"

// callsSQL mirrors buildRequest for a Sample's ArrangeSQL.
const callsSQL = `WITH calls AS (
	SELECT index, dataset_id('new', index) AS new_id, dataset_id('user', user_index) AS user_id,
	       dataset_id('brewery', (user_index + 30 + index / {visitorCount}) % {breweryCount}) AS brewery_id,
	       translate(lpad(upper(to_hex(index)), 6, '0'), '01', 'YZ') AS code
	FROM generate_series($1::int, $2::int) AS index, LATERAL (SELECT {collectorCount} + index % {visitorCount} AS user_index) AS visitor
) `

var (
	pathParameterPattern = regexp.MustCompile(`\{\w+\}`)
	codeAlphabet         = strings.NewReplacer("0", "Y", "1", "Z")
)

// Request is one call, ready to send.
type Request struct {
	Method  string
	Path    string
	Headers map[string]string
	Body    []byte
}

// BuildRequests arranges and returns requestCount valid calls of operation, from distinct users.
func (d *Dataset) BuildRequests(ctx context.Context, operation Operation, requestCount int) ([]Request, error) {
	firstIndex := d.ReserveIndexes(requestCount)
	codeHash := hmac.New(sha256.New, d.jwtSecret)
	codeHash.Write([]byte("password reset " + resetCode))
	for _, template := range operation.ArrangeSQL {
		statement := strings.ReplaceAll(d.ExpandSQL(callsSQL+template), "{resetCodeHash}", fmt.Sprintf(`\x%x`, codeHash.Sum(nil)))
		if _, err := d.Pool.Exec(ctx, statement, firstIndex, firstIndex+requestCount-1); err != nil {
			return nil, fmt.Errorf("arrange operation_id=%s: %w", operation.OperationID, err)
		}
	}
	requests := make([]Request, requestCount)
	for offset := range requests {
		requests[offset] = d.buildRequest(operation, firstIndex+offset)
	}
	return requests, nil
}

func (d *Dataset) buildRequest(operation Operation, index int) Request {
	visitorCount := d.UserCount - d.CollectorCount
	userIndex := d.CollectorCount + index%visitorCount
	// A visitor's stamps are from the 29 breweries at and after their own index.
	breweryIndex := (userIndex + 30 + index/visitorCount) % d.BreweryCount
	placeholders := strings.NewReplacer(
		"{new}", BuildID("new", index).String(),
		"{user}", BuildID("user", userIndex).String(),
		"{brewery}", BuildID("brewery", breweryIndex).String(),
		"{lat}", fmt.Sprintf("%.5f", 29.00001+float64(breweryIndex%60)*0.05),
		"{lng}", fmt.Sprintf("%.5f", -99.00001+float64(breweryIndex/60)*0.05),
		"{code}", codeAlphabet.Replace(fmt.Sprintf("%06X", index)),
		"{userIndex}", strconv.Itoa(userIndex),
		"{password}", d.Password,
		"{now}", time.Now().Format(time.RFC3339),
	)

	callerID := d.GetUserID(operation.Role, index)
	if operation.IsByNewUser {
		callerID = BuildID("new", index)
	}
	request := Request{
		Method: operation.Method,
		Path:   placeholders.Replace(pathParameterPattern.ReplaceAllLiteralString(operation.Path, operation.PathValue) + operation.Query),
		Headers: map[string]string{
			"Authorization": "Bearer " + d.SignAccessToken(callerID),
			// As from a trusted proxy, so that each call has its own rate limit. The range is for documentation.
			"X-Forwarded-For": fmt.Sprintf("2001:db8:%x:%x::1", index/0x10000, index%0x10000),
			"Content-Type":    "application/json",
		},
		Body: []byte(placeholders.Replace(operation.Body)),
	}
	if operation.File != nil {
		request.Headers["Content-Type"], request.Body = encodeFileForm(operation.File)
	}
	return request
}

// GetUserID returns the user with the role who makes the call at index.
func (d *Dataset) GetUserID(role string, index int) uuid.UUID {
	switch role {
	case "admin":
		return BuildID("user", 0)
	case "staff":
		return BuildID("user", 1+index%(d.CollectorCount-1))
	default:
		return BuildID("user", d.CollectorCount+index%(d.UserCount-d.CollectorCount))
	}
}

// SignAccessToken returns a day-long token for the user's session.
func (d *Dataset) SignAccessToken(userID uuid.UUID) string {
	claims := jwt.MapClaims{"sub": userID, "sid": userID, "exp": time.Now().Add(24 * time.Hour).Unix()}
	// Signing with a byte slice cannot fail.
	accessToken, _ := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(d.jwtSecret)
	return accessToken
}

// encodeFileForm ignores errors, because writing to a bytes.Buffer cannot fail.
func encodeFileForm(content []byte) (contentType string, body []byte) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, _ := form.CreateFormFile("file", "upload")
	_, _ = part.Write(content)
	form.Close()
	return form.FormDataContentType(), buffer.Bytes()
}
