"""One optimization step, run eagerly or replayed from CUDA graphs."""

import torch
from torch import Tensor
from torch.nn import functional

from recognizer.augmentation import augment_batch
from recognizer.batches import Batch
from recognizer.model import Recognizer
from recognizer.optimizer import Optimizer


def compute_loss(log_probabilities: Tensor, labels: Tensor) -> Tensor:
    """Returns the CTC loss per frame. Padding frames count too, so the model learns to leave them blank."""
    batch_size, frame_count, _ = log_probabilities.shape
    label_lengths = labels.count_nonzero(dim=1).cpu()
    frame_counts = torch.full((batch_size,), frame_count)
    targets = labels[:, : int(label_lengths.max())]
    loss = functional.ctc_loss(
        log_probabilities.transpose(0, 1), targets, frame_counts, label_lengths, reduction="sum", zero_infinity=True
    )
    return loss / (batch_size * frame_count)


class EagerStep:
    def __init__(self, model: Recognizer, optimizer: Optimizer) -> None:
        self.model = model
        self.optimizer = optimizer

    def predict_batch(self, batch: Batch) -> Tensor:
        images = augment_batch(batch)
        with torch.autocast(images.device.type, torch.bfloat16, enabled=images.is_cuda, cache_enabled=False):
            logits: Tensor = self.model(images)
        return logits.log_softmax(-1, dtype=torch.float32)

    def train_batch(self, batch: Batch) -> Tensor:
        loss = compute_loss(self.predict_batch(batch), batch.labels)
        torch.autograd.backward(loss)
        self.optimizer.update_parameters()
        return loss.detach()


class GraphedStep(EagerStep):
    """Trains on batches of one shape. The CTC loss reads lengths on the host, so it runs between two graphs."""

    def __init__(self, model: Recognizer, optimizer: Optimizer, batch: Batch) -> None:
        super().__init__(model, optimizer)
        super().train_batch(batch)  # Initializes libraries and caches, which capture does not allow.
        self.batch = batch
        self.forward_graph, self.backward_graph = torch.cuda.CUDAGraph(), torch.cuda.CUDAGraph()
        # "thread_local" lets the DataLoader's thread pin memory during capture.
        with torch.cuda.graph(self.forward_graph, capture_error_mode="thread_local"):
            output = self.predict_batch(batch)
        self.output_gradient = torch.zeros_like(output)
        with torch.cuda.graph(self.backward_graph, self.forward_graph.pool(), capture_error_mode="thread_local"):
            torch.autograd.backward(output, self.output_gradient)
            optimizer.update_parameters()
        self.output = output.detach().requires_grad_()

    def train_batch(self, batch: Batch) -> Tensor:
        for captured, tensor in zip(self.batch, batch, strict=True):
            captured.copy_(tensor)
        self.forward_graph.replay()
        loss = compute_loss(self.output, batch.labels)
        self.output_gradient.copy_(torch.autograd.grad(loss, self.output)[0])
        self.backward_graph.replay()
        return loss.detach()
