package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
)

// httpClient has its own transport, because closing an httptest.Server closes the idle connections
// of http.DefaultTransport under the other tests.
var httpClient = &http.Client{Transport: &http.Transport{}}

// JSON is a request body that the generated types cannot express or would make verbose.
type JSON = map[string]any

// Client calls the API as one user. Its Session is empty when it is signed out.
type Client struct {
	api.Session
	Password    string
	environment *Environment
}

// NewClient returns a Client that sends session's access token.
func (e *Environment) NewClient(session api.Session) *Client {
	return &Client{Session: session, environment: e}
}

// NewSignedOutClient returns a Client that sends no token.
func (e *Environment) NewSignedOutClient() *Client {
	return e.NewClient(api.Session{})
}

func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}
func (c *Client) Delete(path string, body any) *Response {
	return c.SendJSON(http.MethodDelete, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.environment.T.Helper()
	if body == nil {
		return c.SendRequest(method, path, nil, nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.environment.T, err)
	return c.SendRequest(method, path, map[string]string{"Content-Type": "application/json"}, encodedBody)
}

// UploadFile posts content as the multipart field "file".
func (c *Client) UploadFile(path, fileName string, content []byte) *Response {
	t := c.environment.T
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendRequest(http.MethodPost, path, map[string]string{"Content-Type": form.FormDataContentType()}, body.Bytes())
}

// SendRequest fails the test when the response breaks the OpenAPI contract. path may be a URL under
// PUBLIC_URL.
func (c *Client) SendRequest(method, path string, headers map[string]string, body []byte) *Response {
	t := c.environment.T
	t.Helper()
	requestURL := c.environment.URL + strings.TrimPrefix(path, c.environment.App.PublicURL)
	request, err := http.NewRequest(method, requestURL, bytes.NewReader(body))
	require.NoError(t, err)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}

	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := &Response{t: t, Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	assertMatchesContract(t, request, response)
	return response
}
