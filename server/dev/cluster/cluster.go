// Package cluster runs PostgreSQL, Redis and production binaries on loopback ports, in a temporary
// directory, for the benchmark and the fault drill.
package cluster

import (
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"time"
)

const (
	waitTimeout = time.Minute
	// unprivilegedID is the user and group of the processes under root, as which PostgreSQL will not run.
	unprivilegedID = 65534
)

// Cluster owns its processes and files until Stop.
type Cluster struct {
	Postgres *Process
	Redis    *Process

	directory string
	processes []*Process
}

// Start builds the server from the working directory and starts PostgreSQL and Redis.
func Start(postgresSettings ...string) (*Cluster, error) {
	directory, err := os.MkdirTemp("", "brewery-check-")
	if err != nil {
		return nil, err
	}
	c := &Cluster{directory: directory}
	if err := c.startServices(postgresSettings); err != nil {
		c.Stop()
		return nil, err
	}
	return c, nil
}

// Stop ends every process and removes the directory.
func (c *Cluster) Stop() {
	for _, process := range slices.Backward(c.processes) {
		process.Kill()
	}
	os.RemoveAll(c.directory)
}

func (c *Cluster) startServices(postgresSettings []string) error {
	if os.Geteuid() == 0 {
		if err := os.Chown(c.directory, unprivilegedID, unprivilegedID); err != nil {
			return err
		}
	}
	if _, err := RunCommand(exec.Command("go", "build", "-o", c.getPath("brewerycheck"), "./cmd/brewerycheck")); err != nil {
		return err
	}
	binDirectory, err := RunCommand(exec.Command("pg_config", "--bindir"))
	if err != nil {
		return err
	}
	initdb := []string{filepath.Join(binDirectory, "initdb"), "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale", "postgres"}
	if _, err := RunCommand(c.newCommand(initdb, nil)); err != nil {
		return err
	}

	c.Postgres = c.addProcess(syscall.SIGQUIT)
	c.Postgres.arguments = []string{filepath.Join(binDirectory, "postgres"), "-D", "postgres", "-h", "127.0.0.1", "-p", c.Postgres.Port, "-k", ""}
	for _, setting := range postgresSettings {
		c.Postgres.arguments = append(c.Postgres.arguments, "-c", setting)
	}
	c.Redis = c.addProcess(syscall.SIGKILL)
	c.Redis.arguments = []string{"redis-server", "--bind", "127.0.0.1", "--port", c.Redis.Port, "--save", ""}
	return errors.Join(c.Postgres.Start(), c.Redis.Start())
}

func (c *Cluster) getPath(name string) string {
	return filepath.Join(c.directory, name)
}

func (c *Cluster) addProcess(killSignal syscall.Signal) *Process {
	process := &Process{cluster: c, Port: findFreePort(), killSignal: killSignal}
	c.processes = append(c.processes, process)
	return process
}

func (c *Cluster) newCommand(arguments, environment []string) *exec.Cmd {
	command := exec.Command(arguments[0], arguments[1:]...)
	command.Dir = c.directory
	command.Env = append([]string{"PATH=" + os.Getenv("PATH")}, environment...)
	if os.Geteuid() == 0 {
		command.SysProcAttr = &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: unprivilegedID, Gid: unprivilegedID}}
	}
	return command
}

// RunCommand returns the command's trimmed output. An error includes the output.
func RunCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("run %s: %w: %s", command, err, output)
	}
	return strings.TrimSpace(string(output)), nil
}

// WaitUntil retries check until it succeeds, and returns its last error after a minute.
func WaitUntil(check func() error) error {
	deadline := time.Now().Add(waitTimeout)
	for {
		if err := check(); err == nil || time.Now().After(deadline) {
			return err
		}
		time.Sleep(50 * time.Millisecond)
	}
}

func findFreePort() string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		panic(err)
	}
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
