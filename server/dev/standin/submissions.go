package standin

type submissionStore struct{}

func (s *Server) registerSubmissionRoutes() {}
