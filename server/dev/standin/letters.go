package standin

func (s *Server) registerLetterRoutes() {}
