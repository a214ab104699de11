package cluster

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"syscall"
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// Process is a service that can be killed and started again on the same port.
type Process struct {
	Port string

	cluster     *Cluster
	arguments   []string
	environment []string
	killSignal  syscall.Signal
	command     *exec.Cmd
}

// GetAddress returns host:port.
func (p *Process) GetAddress() string {
	return "127.0.0.1:" + p.Port
}

// Start returns once the port accepts connections.
func (p *Process) Start() error {
	logPath := p.cluster.getPath(p.Port + ".log")
	logFile, err := os.Create(logPath)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := p.cluster.newCommand(p.arguments, p.environment)
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return err
	}
	p.command = command
	return WaitUntil(func() error {
		connection, err := net.Dial("tcp", p.GetAddress())
		if err != nil {
			log, _ := os.ReadFile(logPath)
			return fmt.Errorf("start %s: %w: %s", p.arguments[0], err, log)
		}
		return connection.Close()
	})
}

// Kill ends the process as a crash would.
func (p *Process) Kill() {
	if p.command == nil {
		return
	}
	_ = p.command.Process.Signal(p.killSignal)
	_ = p.command.Wait()
	p.command = nil
}

// ReadPeakMegabytes returns the peak resident memory since Start. It works only on Linux.
func (p *Process) ReadPeakMegabytes() (int, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	kibibytes, err := strconv.Atoi(string(peakMemoryPattern.FindSubmatch(status)[1]))
	return kibibytes * 1024 / 1_000_000, err
}
