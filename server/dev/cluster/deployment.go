package cluster

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"net/http"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"brewerycheck.org/server/dev/dataset"
	"brewerycheck.org/server/internal/account"
)

var httpClient = &http.Client{Timeout: 30 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

// Deployment is a seeded database and the settings of the instances that serve it.
type Deployment struct {
	*dataset.Dataset
	DatabaseURL    string
	MediaDirectory string

	cluster     *Cluster
	environment []string
}

// CreateDeployment creates, migrates and seeds the database called name.
func (c *Cluster) CreateDeployment(ctx context.Context, name string, size dataset.Size) (*Deployment, error) {
	serverURL := "postgres://postgres@" + c.Postgres.GetAddress() + "/"
	if err := WaitUntil(func() error { return createDatabase(ctx, serverURL, name) }); err != nil {
		return nil, err
	}
	jwtSecret := rand.Text() + rand.Text()
	d := &Deployment{cluster: c, DatabaseURL: serverURL + name + "?sslmode=disable", MediaDirectory: c.getPath(name + "-media")}
	d.environment = []string{
		"DATABASE_URL=" + d.DatabaseURL, "REDIS_URL=redis://" + c.Redis.GetAddress(), "JWT_SECRET=" + jwtSecret,
		"PUBLIC_URL=http://127.0.0.1", "MEDIA_DIRECTORY=" + d.MediaDirectory, "TRUSTED_PROXIES=127.0.0.1/32",
		// Nothing listens on this port, so mail stays pending.
		"SMTP_URL=smtp://127.0.0.1:" + findFreePort(), "MAIL_FROM=passport@example.com",
	}
	if _, err := d.RunCLI("migrate"); err != nil {
		return nil, err
	}
	// The replica role skips foreign key checks, which would dominate the seeding time.
	pool, err := pgxpool.New(ctx, d.DatabaseURL+"&session_replication_role=replica&work_mem=256MB")
	if err != nil {
		return nil, err
	}
	if d.Dataset, err = dataset.Seed(ctx, pool, size, jwtSecret, account.ProductionBcryptCost); err != nil {
		return nil, err
	}
	_, err = pool.Exec(ctx, "VACUUM ANALYZE")
	return d, err
}

func createDatabase(ctx context.Context, serverURL, name string) error {
	connection, err := pgx.Connect(ctx, serverURL+"postgres")
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return err
}

// RunCLI runs a brewerycheck subcommand and returns its output.
func (d *Deployment) RunCLI(arguments ...string) (string, error) {
	return RunCommand(d.cluster.newCommand(append([]string{d.cluster.getPath("brewerycheck")}, arguments...), d.environment))
}

// StartInstance runs brewerycheck serve.
func (d *Deployment) StartInstance() (*Process, error) {
	instance := d.cluster.addProcess(syscall.SIGKILL)
	instance.arguments = []string{d.cluster.getPath("brewerycheck"), "serve"}
	instance.environment = append([]string{"LISTEN_ADDRESS=" + instance.GetAddress()}, d.environment...)
	return instance, instance.Start()
}

// SendRequest sends one request to a server instance.
func (p *Process) SendRequest(request dataset.Request) (status int, body []byte, err error) {
	httpRequest, err := p.NewHTTPRequest(request)
	if err != nil {
		return 0, nil, err
	}
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err = io.ReadAll(response.Body)
	return response.StatusCode, body, err
}

// NewHTTPRequest addresses request to a server instance.
func (p *Process) NewHTTPRequest(request dataset.Request) (*http.Request, error) {
	httpRequest, err := http.NewRequest(request.Method, fmt.Sprintf("http://%s%s", p.GetAddress(), request.Path), bytes.NewReader(request.Body))
	if err != nil {
		return nil, err
	}
	for name, value := range request.Headers {
		httpRequest.Header.Set(name, value)
	}
	return httpRequest, nil
}
