"""SOAP (Vyas et al., 2024): Adam in the eigenbasis of each weight matrix's gradient covariance.

Folding the batch norms leaves the network ill-conditioned, so SOAP learns more from each line than Adam does.
"""

from collections.abc import Iterable

import torch
from torch import Tensor

MOMENTUM = 0.9
VARIANCE_DECAY = 0.98
COVARIANCE_DECAY = 0.99
EARLY_BASIS_STEPS = (6, 20, 50)
BASIS_INTERVAL = 100
MAX_GRADIENT_NORM = 1.0
MIN_PARAMETER_RMS = 0.01
EPSILON = 1e-9


def compute_eigenbasis(covariance: Tensor) -> Tensor:
    identity = torch.eye(len(covariance), device=covariance.device)
    basis: Tensor = torch.linalg.eigh(covariance / (covariance.trace() + EPSILON) + EPSILON * identity).eigenvectors
    return basis


class AdamState:
    def __init__(self, matrix: Tensor) -> None:
        self.momentum, self.variance = torch.zeros_like(matrix), torch.zeros_like(matrix)

    def compute_update(self, gradient: Tensor, step_count: int) -> Tensor:
        self.momentum.lerp_(gradient, 1 - MOMENTUM)
        self.variance.lerp_(gradient.square(), max(1 / step_count, 1 - VARIANCE_DECAY))
        return self.momentum / (self.variance.sqrt() + EPSILON)


class SoapState(AdamState):
    """Keeps Adam's moments in the rotated coordinates."""

    def __init__(self, matrix: Tensor) -> None:
        super().__init__(matrix)
        self.row_basis, self.column_basis = (torch.eye(size, device=matrix.device) for size in matrix.shape)
        self.row_covariance, self.column_covariance = (matrix.new_zeros(size, size) for size in matrix.shape)

    def update_bases(self) -> None:
        row_basis, column_basis = compute_eigenbasis(self.row_covariance), compute_eigenbasis(self.column_covariance)
        row_change, column_change = row_basis.T @ self.row_basis, self.column_basis.T @ column_basis
        self.momentum = row_change @ self.momentum @ column_change
        self.variance = row_change.square() @ self.variance @ column_change.square()
        self.row_basis, self.column_basis = row_basis, column_basis

    def compute_update(self, gradient: Tensor, step_count: int) -> Tensor:
        self.row_covariance.addmm_(gradient, gradient.T, beta=COVARIANCE_DECAY)
        self.column_covariance.addmm_(gradient.T, gradient, beta=COVARIANCE_DECAY)
        if step_count in EARLY_BASIS_STEPS or step_count % BASIS_INTERVAL == 0:
            self.update_bases()
        update = super().compute_update(self.row_basis.T @ gradient @ self.column_basis, step_count)
        return self.row_basis @ update @ self.column_basis.T


class Optimizer:
    def __init__(self, parameters: Iterable[Tensor]) -> None:
        self.parameters = [parameter for parameter in parameters if parameter.requires_grad]
        matrices = [parameter.detach().reshape(len(parameter), -1) for parameter in self.parameters]
        self.states = [SoapState(matrix) if matrix.shape[1] > 1 else AdamState(matrix) for matrix in matrices]
        self.scales = [max(matrix.square().mean().sqrt().item(), MIN_PARAMETER_RMS) for matrix in matrices]
        self.step_count = 0

    def minimize_loss(self, loss: Tensor, learning_rate: float) -> None:
        """Takes one step. `learning_rate` is relative to each parameter's initial RMS."""
        gradients = torch.autograd.grad(loss, self.parameters)
        clip_factor = (MAX_GRADIENT_NORM / torch.nn.utils.get_total_norm(gradients)).clamp(max=1)
        self.step_count += 1
        for parameter, gradient, state, scale in zip(self.parameters, gradients, self.states, self.scales, strict=True):
            update = state.compute_update(clip_factor * gradient.reshape(len(gradient), -1), self.step_count)
            parameter.data.sub_(update.reshape(parameter.shape), alpha=learning_rate * scale)
